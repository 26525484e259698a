import { type Api, isOpenStatus, type PartnerOrder } from '@home-delivery/core';
import type { AgentMoves } from './agent-moves';
import { type Clock, lastStepAt, startWorker } from './worker';

const SECONDS_AT_STORE = 30;
const SECONDS_RIDING = 60;
const SECONDS_BETWEEN_POSITIONS = 2;
const SECONDS_AT_DOOR = 3;
const SECONDS_TYPING = 2;

const REPLIES: [heard: RegExp, reply: string][] = [
  [/\b(gate|code|buzz|intercom)/i, "Thanks, I've noted that. I'll let myself in."],
  [/\b(leave|doorstep|porch|reception)/i, "Will do. I'll leave it there and let you know."],
  [/\b(ring|knock|bell)/i, "Sure, I'll do that when I'm at the door."],
  [/\b(come down|meet|outside|downstairs)/i, "Great, I'll wait for you at the entrance."],
  [/\b(call|phone)/i, "I'll call you when I'm outside."],
  [/\b(where|when|how long|late)\b/i, 'Not long now. You can follow me on the map.'],
  [/\b(thank|cheers)/i, "You're welcome!"],
  [/^(hi|hello|hey)\b/i, 'Hello! Anything I should know to find you?'],
];

const replyTo = (text: string) =>
  REPLIES.find(([heard]) => heard.test(text))?.[1] ?? 'Got it, thanks. See you soon.';

function greeting(customerName: string | null) {
  const firstName = customerName?.split(' ')[0];
  return `Hi${firstName ? ` ${firstName}` : ''}, I have your order and I'm heading over now.`;
}

/** The delivery system: an agent collects each order, rides to the door, and answers the chat. */
export function startAgent(api: Api, moves: AgentMoves, pace: number) {
  async function ride(order: PartnerOrder, clock: Clock) {
    for (let share = 0; share < 1;) {
      await clock.wait(SECONDS_BETWEEN_POSITIONS);
      share = Math.min(1, clock.secondsSince(lastStepAt(order)) / SECONDS_RIDING);
      await moves.reportPosition(order, share);
    }
    await clock.wait(SECONDS_AT_DOOR);
  }

  async function takeNextStep(order: PartnerOrder, clock: Clock) {
    if (order.status === 'preparing') {
      const assigned = await moves.assign(order);
      await clock.waitUntil(lastStepAt(order), SECONDS_AT_STORE);
      await moves.pickUp(assigned);
    } else if (order.status === 'picked_up_by_agent') {
      await ride(order, clock);
      await moves.deliver(order);
    }
  }

  async function chat(order: PartnerOrder, clock: Clock) {
    // Nobody is sent for an order that its store has yet to accept.
    if (!isOpenStatus(order.status) || order.status === 'placed') return;
    await clock.wait(SECONDS_TYPING);
    const last = (await moves.readChat(order)).at(-1);
    if (last?.senderRole === 'customer') await moves.say(order, replyTo(last.text));
    if (!last && order.status === 'picked_up_by_agent') {
      await moves.say(order, greeting(order.customerName));
    }
  }

  return startWorker(api, pace, [
    { on: 'new status', task: takeNextStep },
    { on: 'any event', task: chat },
  ]);
}
