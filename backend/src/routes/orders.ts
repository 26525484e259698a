import type { Context } from '../context';
import { listMessages } from '../services/chat/messages';
import { listNotifications, markNotificationsRead } from '../services/notifications/notifications';
import {
  announceArrival,
  cancelOrder,
  getOrder,
  listOrders,
  reportProblem,
} from '../services/orders/customer-orders';
import { reportReview } from '../services/reviews/reports';
import { addReview, listReviews, updateReview } from '../services/reviews/reviews';
import type { Handlers } from './router';

export const orderHandlers = (context: Context) =>
  ({
    listOrders: ({ userId, query }) => listOrders(context, userId, query),
    getOrder: ({ userId, params }) => getOrder(context, userId, params.id),
    cancelOrder: ({ userId, params }) => cancelOrder(context, userId, params.id),
    reportProblem: ({ userId, params, body }) => reportProblem(context, userId, params.id, body),
    announceArrival: ({ userId, params, body }) =>
      announceArrival(context, userId, params.id, body),
    addReview: ({ userId, params, body }) => addReview(context, userId, params.id, body),
    updateReview: ({ userId, params, body }) => updateReview(context, userId, params.id, body),
    listReviews: ({ userId, params, query }) => listReviews(context, userId, params.id, query),
    reportReview: ({ userId, params, body }) =>
      reportReview(context, userId, params.id, body.reason),
    listMessages: ({ userId, params, query }) => listMessages(context, userId, params.id, query),
    listNotifications: ({ userId, query }) => listNotifications(context, userId, query),
    markNotificationsRead: ({ userId, body }) => markNotificationsRead(context, userId, body),
  }) satisfies Partial<Handlers>;
