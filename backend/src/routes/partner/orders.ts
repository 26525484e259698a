import type { Context } from '../../context';
import { refreshStoreKey } from '../../services/accounts/store-keys';
import { listAgentMessages, sendToCustomer } from '../../services/chat/messages';
import { readFeed } from '../../services/events/feed';
import { readOrderPhoto } from '../../services/orders/order-photos';
import {
  assignAgent,
  getPartnerOrder,
  listPartnerOrders,
  refundAsStore,
  reportFailedHandover,
  reportShortages,
  reportStatus,
} from '../../services/orders/partner-orders';
import { reportPosition } from '../../services/orders/positions';
import type { Handlers } from '../router';

export const partnerOrderHandlers = (context: Context) =>
  ({
    listPartnerOrders: ({ partner, storeKey, query }) =>
      listPartnerOrders(context, partner, query, storeKey?.storeIds),
    getPartnerOrder: ({ partner, params }) => getPartnerOrder(context, partner, params.id),
    reportStatus: ({ partner, params, body }) => reportStatus(context, partner, params.id, body),
    reportShortages: ({ params, body }) => reportShortages(context, params.id, body),
    putRefund: ({ params, body }) => refundAsStore(context, params, body),
    reportFailedHandover: ({ partner, params, body }) =>
      reportFailedHandover(context, partner, params.id, body.reason),
    getOrderPrescription: ({ params }) => readOrderPhoto(context, params.id, params.photoId),
    assignAgent: ({ params, body }) => assignAgent(context, params.id, body),
    reportPosition: ({ params, body }) => reportPosition(context, params.id, body),
    listAgentMessages: ({ params, query }) => listAgentMessages(context, params.id, query),
    sendAgentMessage: ({ params, body }) => sendToCustomer(context, params.id, body.text),
    listEvents: ({ partner, storeKey, query }) =>
      readFeed(
        context,
        partner,
        query,
        storeKey && {
          id: storeKey.id,
          readStoreIds: async () => (await refreshStoreKey(context, storeKey)).storeIds,
        },
      ),
  }) satisfies Partial<Handlers>;
