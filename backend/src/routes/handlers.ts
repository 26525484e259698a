import type { Context } from '../context';
import { accountHandlers } from './accounts';
import { catalogHandlers } from './catalog';
import { checkoutHandlers } from './checkout';
import { orderHandlers } from './orders';
import { partnerCatalogHandlers } from './partner/catalog';
import { partnerOrderHandlers } from './partner/orders';
import { placeHandlers } from './places';
import type { Handlers } from './router';
import { searchHandlers } from './search';
import { type Hints, systemHandlers } from './system';

/** A route of core's table that has no handler here is a type error. */
export const allHandlers = (context: Context, hints: Hints): Handlers => ({
  ...systemHandlers(context, hints),
  ...accountHandlers(context),
  ...placeHandlers(context),
  ...catalogHandlers(context),
  ...searchHandlers(context),
  ...checkoutHandlers(context),
  ...orderHandlers(context),
  ...partnerCatalogHandlers(context),
  ...partnerOrderHandlers(context),
});
