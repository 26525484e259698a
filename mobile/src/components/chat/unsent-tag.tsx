import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import { Tag } from '@/components/ui/tag';
import { plural } from '@/lib/plural';
import { useUnsentMessages } from '@/services/chat';

/** Says, outside the chat, that the agent hasn't got something that the customer wrote. */
export function UnsentTag({ orderId }: { orderId: string }) {
  const unsent = useUnsentMessages(orderId);
  if (unsent.length === 0) return null;
  const messages = plural(unsent.length, 'message');
  return unsent.every(({ state }) => state === 'sending') ? (
    <Tag label={`Sending ${messages}…`} className="mt-1 self-start" />
  ) : (
    <Tag
      tone="danger"
      icon={MessageCircleWarning}
      label={`${messages} not sent`}
      className="mt-1 self-start"
    />
  );
}
