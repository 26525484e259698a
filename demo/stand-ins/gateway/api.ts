import type { FastifyPluginCallback } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Charge, Ledger } from './ledger';

const params = z.object({ ref: z.string() });
const ofCustomer = z.object({ customer: z.string() });
const amountMinor = z.int().min(0);
const chargeBody = z.object({
  customer: z.string(),
  methodId: z.string(),
  amountMinor,
  currency: z.string().length(3),
  returnUrl: z.url(),
});
const refundBody = z.object({ chargeRef: z.string(), amountMinor });

interface Options {
  key: string;
  ledger: Ledger;
  pageUrl: (charge: Charge) => string;
}

/** The calls that the backend makes to a payment gateway. */
export const gatewayApi: FastifyPluginCallback<Options> = (scope, options, done) => {
  const { key, ledger, pageUrl } = options;
  const app = scope.setValidatorCompiler(validatorCompiler).withTypeProvider<ZodTypeProvider>();

  app.addHook('onRequest', (request, reply, next) => {
    if (request.headers.authorization === `Bearer ${key}`) next();
    else void reply.status(401).send({ error: 'Wrong key' });
  });

  app.get('/methods', { schema: { querystring: ofCustomer } }, ({ query }) => ({
    items: ledger.cardsOf(query.customer).map(({ id, label }) => ({ id, label })),
  }));

  app.put('/charges/:ref', { schema: { params, body: chargeBody } }, (request) => {
    const charge = ledger.charge(request.params.ref, request.body);
    if (charge.state === 'action_required') return { state: charge.state, url: pageUrl(charge) };
    return { state: charge.state === 'void' ? 'failed' : charge.state };
  });

  app.delete('/charges/:ref', { schema: { params } }, (request) => {
    ledger.void(request.params.ref);
    return { state: 'void' };
  });

  app.put('/refunds/:ref', { schema: { params, body: refundBody } }, (request, reply) => {
    const state = ledger.refund({ ...request.params, ...request.body });
    return state
      ? { state }
      : reply.status(422).send({ error: "That charge doesn't hold this much" });
  });

  app.delete('/customers/:customer', { schema: { params: ofCustomer } }, (request, reply) =>
    reply.status(ledger.deleteCustomer(request.params.customer) ? 204 : 404).send(),
  );

  done();
};
