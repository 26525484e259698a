import type { ChatError, Message } from '@home-delivery/core';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { joinFacts } from '@/lib/join-facts';
import { trySending, type UnsentMessage } from '@/services/chat';
import { addUnsent, removeUnsent } from '@/stores/outbox';
import { showUndo } from '@/stores/toasts';

interface BubbleProps extends PropsWithChildren {
  text: string;
  /** The agent's name. The customer's own messages have none. */
  from?: string;
}

/** Children go under the bubble. */
function Bubble({ text, from, children }: BubbleProps) {
  return (
    <View
      role="article"
      aria-label={`From ${from ?? 'you'}`}
      className={clsx('max-w-[80%] gap-1', from ? 'items-start self-start' : 'items-end self-end')}
    >
      <View
        className={clsx(
          'max-w-full rounded-2xl px-3.5 py-2.5',
          from ? 'rounded-tl-md border border-outline bg-card' : 'rounded-tr-md bg-brand',
        )}
      >
        <Text selectable variant="item" weight="regular" color={from ? 'ink' : 'onBrand'}>
          {text}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-1 px-1">
        {children}
      </View>
    </View>
  );
}

interface StoredBubbleProps {
  message: Message;
  /** The present agent, whom the page's title names. Any other is named under the bubble. */
  agentName: string | null;
  time: string;
}

export function StoredBubble({ message, agentName, time }: StoredBubbleProps) {
  const { senderRole, senderName, text } = message;
  const isMine = senderRole === 'customer';
  return (
    <Bubble text={text} from={isMine ? undefined : (senderName ?? 'your agent')}>
      <Text variant="tiny" weight="regular" color="muted" numeric>
        {joinFacts(senderName !== agentName && senderName, time, isMine && 'Sent')}
      </Text>
      {isMine && <Icon icon={Check} size={12} color="muted" />}
    </Bubble>
  );
}

const FAILURES: Partial<Record<ChatError, string>> = {
  unavailable: 'Not sent yet',
  chat_closed: 'Not sent: the chat has closed',
  too_fast: 'Not sent: wait a moment',
  invalid: "Not sent: we can't accept this text",
};

export function UnsentBubble({ message, canSend }: { message: UnsentMessage; canSend: boolean }) {
  const { state, ...unsent } = message;
  const { text, clientId } = unsent;

  function remove() {
    removeUnsent(clientId);
    showUndo('Message removed', () => addUnsent(unsent));
  }

  if (state === 'sending') {
    return (
      <Bubble text={text}>
        <Text variant="tiny" weight="regular" color="muted">
          Sending…
        </Text>
      </Bubble>
    );
  }
  return (
    <Bubble text={text}>
      <Text role="alert" variant="tiny" color="danger" className="max-w-full pr-1">
        {FAILURES[state] ?? 'Not sent'}
      </Text>
      <Button
        variant="text"
        size="small"
        label="Retry"
        disabled={!canSend}
        onPress={() => void trySending(message)}
      />
      <Button variant="dangerText" size="small" label="Remove" onPress={remove} />
    </Bubble>
  );
}
