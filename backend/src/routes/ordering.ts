import { APP_SCHEME, PAYMENT_RETURN_PATH } from '@home-delivery/core';
import type { Context } from '../context';
import { listMessages } from '../services/chat/messages';
import { checkOut } from '../services/checkout/checkout';
import { cancelCheckout, getCheckout } from '../services/checkout/groups';
import { quoteCheckout } from '../services/checkout/quote';
import { listNotifications, markNotificationsRead } from '../services/notifications/notifications';
import {
  announceArrival,
  cancelOrder,
  getOrder,
  listOrders,
} from '../services/orders/customer-orders';
import { listPaymentMethods } from '../services/payments/methods';
import { listPickupSlots } from '../services/pickup/slots';
import { readOwnPhoto, uploadPhoto } from '../services/prescriptions/photos';
import { addReview, listReviews, updateReview } from '../services/reviews/reviews';
import { partnerOrderHandlers } from './partner/orders';
import type { Handlers } from './router';

const checkoutHandlers = (context: Context) =>
  ({
    listPaymentMethods: ({ userId }) => listPaymentMethods(context, userId),
    listPickupSlots: ({ params }) => listPickupSlots(context, params.id),
    uploadPrescription: ({ userId, body }) => uploadPhoto(context, userId, body),
    getPrescription: ({ userId, params }) => readOwnPhoto(context, userId, params.id),
    quoteCheckout: ({ userId, body }) => quoteCheckout(context, userId, body),
    checkout({ userId, body, headers, request }) {
      const home =
        body.returnTo === 'app' ? `${APP_SCHEME}://` : `${request.server.originOf(request)}/`;
      const attempt = { key: headers['idempotency-key'], returnUrl: home + PAYMENT_RETURN_PATH };
      return checkOut(context, userId, body, attempt);
    },
    getCheckout: ({ userId, params }) => getCheckout(context, { userId, id: params.id }),
    findCheckout: ({ userId, params }) =>
      getCheckout(context, { userId, idempotencyKey: params.key }),
    cancelCheckout: ({ userId, params }) => cancelCheckout(context, userId, params.id),
  }) satisfies Partial<Handlers>;

const orderHandlers = (context: Context) =>
  ({
    listOrders: ({ userId, query }) => listOrders(context, userId, query),
    getOrder: ({ userId, params }) => getOrder(context, userId, params.id),
    cancelOrder: ({ userId, params }) => cancelOrder(context, userId, params.id),
    announceArrival: ({ userId, params, body }) =>
      announceArrival(context, userId, params.id, body),
    addReview: ({ userId, params, body }) => addReview(context, userId, params.id, body),
    updateReview: ({ userId, params, body }) => updateReview(context, userId, params.id, body),
    listReviews: ({ params, query }) => listReviews(context, params.id, query),
    listMessages: ({ userId, params, query }) => listMessages(context, userId, params.id, query),
    listNotifications: ({ userId, query }) => listNotifications(context, userId, query),
    markNotificationsRead: ({ userId, body }) =>
      markNotificationsRead(context, userId, body.orderId),
  }) satisfies Partial<Handlers>;

export const orderingHandlers = (context: Context) => ({
  ...checkoutHandlers(context),
  ...orderHandlers(context),
  ...partnerOrderHandlers(context),
});
