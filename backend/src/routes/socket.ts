import { type ChatAck, type ChatError, chatSendSchema } from '@home-delivery/core';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { Refusal, unauthorized } from '../lib/errors';
import { rateLimit } from '../middleware/rate-limits';
import { requireSessionAfresh } from '../services/accounts/sessions';
import { sendToAgent } from '../services/chat/messages';
import {
  customerRoom,
  type CustomerSocket,
  sessionRoom,
  socketCount,
} from '../services/events/sockets';

const MAX_SOCKETS_PER_CUSTOMER = 20;

/** A refusal's code, or `unavailable` for a fault, which is logged. */
function codeOf({ log }: Context, err: unknown) {
  if (err instanceof Refusal) return err.code;
  log.error({ err }, 'socket request failed');
  return 'unavailable';
}

async function admit(context: Context, socket: CustomerSocket) {
  const { sockets, eventTail } = context;
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') throw unauthorized();
  const session = await requireSessionAfresh(context, token);
  // A new socket hears only what happens from now on. The app fetches the rest.
  await eventTail.catchUp();
  if (socketCount(sockets, session.userId) >= MAX_SOCKETS_PER_CUSTOMER) {
    throw new Refusal(429, 'too_many_sockets', 'Too many connections are open.');
  }
  socket.data = session;
  await socket.join([customerRoom(session.userId), sessionRoom(session.id)]);
}

function serveChat(context: Context) {
  const limitChat = rateLimit(context.settings, 'chat');

  async function send(userId: string, sent: unknown): Promise<ChatAck> {
    try {
      await limitChat(userId);
      const { data } = chatSendSchema.safeParse(sent);
      if (!data) return { error: 'invalid' };
      const message = await sendToAgent(context, userId, data);
      // So that the message's own `chat:message` never arrives after its acknowledgement.
      await context.eventTail.catchUp();
      return { message };
    } catch (error) {
      return { error: codeOf(context, error) as ChatError };
    }
  }

  context.sockets.on('connection', (socket) => {
    // A client can send any arguments at all, with or without a callback.
    socket.on('chat:send', (...sent: unknown[]) => {
      const acknowledge = sent.at(-1);
      void send(socket.data.userId, sent[0]).then((answer) => {
        if (typeof acknowledge === 'function') (acknowledge as (answer: ChatAck) => void)(answer);
      });
    });
  });
}

/** Closes sockets and long polls, which would keep the port open, while requests under way finish. */
function stopCleanly(app: FastifyInstance, { sockets, eventTail }: Context) {
  let stopping = false;
  app.addHook('preClose', async () => {
    stopping = true;
    // Closing the transport makes clients reconnect, where disconnecting them would not.
    sockets.engine.close();
    await eventTail.stop();
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    if (stopping) reply.header('connection', 'close');
    done(null, payload);
  });
}

export function serveSockets(app: FastifyInstance, context: Context) {
  const { sockets } = context;
  sockets.attach(app.server);
  sockets.use((socket, next) => {
    admit(context, socket).then(
      () => next(),
      (error: unknown) => {
        const code = codeOf(context, error);
        next(Object.assign(new Error(code), { data: { code } }));
      },
    );
  });
  context.sessions.events.on('ended', (sessionIds) => {
    for (const id of sessionIds) sockets.in(sessionRoom(id)).disconnectSockets(true);
  });
  serveChat(context);
  stopCleanly(app, context);
}
