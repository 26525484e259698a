import { APP_SCHEME, PAYMENT_RETURN_PATH } from '@home-delivery/core';
import type { Context } from '../context';
import { checkOut } from '../services/checkout/checkout';
import {
  acknowledgeCheckout,
  cancelCheckout,
  getCheckout,
  listOpenCheckouts,
  withdrawCheckout,
} from '../services/checkout/groups';
import { quoteCheckout } from '../services/checkout/quote';
import { erasePhoto } from '../services/orders/order-photos';
import { listPaymentMethods } from '../services/payments/methods';
import { listPickupSlots } from '../services/pickup/slots';
import { readOwnPhoto, uploadPhoto } from '../services/prescriptions/photos';
import type { Handlers } from './router';

export const checkoutHandlers = (context: Context) =>
  ({
    listPaymentMethods: ({ userId }) => listPaymentMethods(context, userId),
    listPickupSlots: ({ params }) => listPickupSlots(context, params.id),
    uploadPrescription: ({ userId, body }) => uploadPhoto(context, userId, body),
    getPrescription: ({ userId, params }) => readOwnPhoto(context, userId, params.id),
    deletePrescription: ({ userId, params }) => erasePhoto(context, userId, params.id),
    quoteCheckout: ({ userId, body }) => quoteCheckout(context, userId, body),
    checkout({ userId, body, headers, request }) {
      const home =
        body.returnTo === 'app' ? `${APP_SCHEME}://` : `${request.server.originOf(request)}/`;
      const attempt = { key: headers['idempotency-key'], returnUrl: home + PAYMENT_RETURN_PATH };
      return checkOut(context, userId, body, { ...attempt, timeLeftMs: request.timeLeftMs });
    },
    listOpenCheckouts: ({ userId }) => listOpenCheckouts(context, userId),
    acknowledgeCheckout: ({ userId, params, body }) =>
      acknowledgeCheckout(context, { userId, id: params.id }, body.reversal),
    getCheckout: ({ userId, params }) => getCheckout(context, { userId, id: params.id }),
    findCheckout: ({ userId, params }) =>
      getCheckout(context, { userId, idempotencyKey: params.key }),
    withdrawCheckout: ({ userId, params }) => withdrawCheckout(context, userId, params.key),
    cancelCheckout: ({ userId, params }) => cancelCheckout(context, userId, params.id),
  }) satisfies Partial<Handlers>;
