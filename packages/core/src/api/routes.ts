import { accountRoutes } from './accounts';
import { catalogRoutes } from './catalog';
import { checkoutRoutes } from './checkout';
import { favouriteRoutes } from './favourites';
import { messageRoutes } from './messages';
import { orderRoutes } from './orders';
import { partnerOrderRoutes } from './partner-orders';
import { placeRoutes } from './places';
import { reviewRoutes } from './reviews';
import { searchRoutes } from './search';
import { systemRoutes } from './system';

/** The whole HTTP API. The server's validation, the typed caller and the docs all come from it. */
export const routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...placeRoutes,
  ...catalogRoutes,
  ...searchRoutes,
  ...favouriteRoutes,
  ...checkoutRoutes,
  ...orderRoutes,
  ...reviewRoutes,
  ...messageRoutes,
  ...partnerOrderRoutes,
};
export type Routes = typeof routes;
export type RouteName = keyof Routes;
