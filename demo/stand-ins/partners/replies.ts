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

export const replyTo = (text: string) =>
  REPLIES.find(([heard]) => heard.test(text))?.[1] ?? 'Got it, thanks. See you soon.';

export function greeting(customerName: string | null) {
  const firstName = customerName?.split(' ')[0];
  return `Hi${firstName ? ` ${firstName}` : ''}, I have your order and I'm heading over now.`;
}
