import type { Message, Order } from '@home-delivery/core';
import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Fragment, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormat } from '@/hooks/use-format';
import { isActive, reachedAt } from '@/lib/orders/changes';
import { useChat } from '@/services/chat';
import { markNotificationsRead } from '@/services/notifications';
import { StoredBubble, UnsentBubble } from './bubble';
import { useLatestFirst } from './use-latest-first';

interface HistoryProps {
  order: Order;
  messages: Message[];
  /** False while earlier messages are folded away. */
  isWhole: boolean;
}

/** The messages under their days, with the agent's pickup in its place among them. */
function History({ order, messages, isWhole }: HistoryProps) {
  const format = useFormat();
  const zone = order.store.timeZone;
  const pickedUpBy = order.pickedUpBy ?? 'Your agent';
  const pickedUpAt = reachedAt(order, 'picked_up_by_agent');
  const entries = [
    ...messages.map((message) => ({ at: message.sentAt, message })),
    ...(pickedUpAt ? [{ at: pickedUpAt, message: null }] : []),
  ]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .filter(({ message }, index) => isWhole || index > 0 || message)
    .map((entry) => ({ ...entry, day: format.day(entry.at, zone) }));

  return entries.map(({ at, day, message }, index) => (
    <Fragment key={message?.id ?? 'pickup'}>
      {day !== entries[index - 1]?.day && (
        <Text variant="secondary" className="text-center">
          {day}
        </Text>
      )}
      {message ? (
        <StoredBubble message={message} agentName={order.agentName} time={format.time(at, zone)} />
      ) : (
        <Tag
          icon={Bike}
          label={`${pickedUpBy} picked up your order at ${format.time(at, zone)}`}
          className="self-center rounded-full border border-outline px-3 py-1.5"
        />
      )}
    </Fragment>
  ));
}

function NoMessages({ order }: { order: Order }) {
  const hint = order.agentId
    ? 'Send directions, such as a gate code or which bell to ring.'
    : 'Send directions now, and your agent gets them once assigned.';
  return (
    <EmptyState
      icon={MessageCircle}
      title="No messages"
      hint={isActive(order) ? hint : undefined}
    />
  );
}

/** Messages count as read once the thread has loaded, on a page and in an app that are in front. */
function useMarkRead({ id, unreadMessages }: Order, loadedAt: number) {
  useFocusEffect(
    useCallback(() => {
      if (unreadMessages === 0 || loadedAt === 0) return;
      const markIfInFront = () => {
        if (focusManager.isFocused()) markNotificationsRead({ orderId: id, kind: 'message' });
      };
      markIfInFront();
      return focusManager.subscribe(markIfInFront);
    }, [id, unreadMessages, loadedAt]),
  );
}

export function Thread({ order, canSend }: { order: Order; canSend: boolean }) {
  const { query, unsent } = useChat(order.id);
  const { scrolling, foldedCount, showEarlier } = useLatestFirst(query.data?.length ?? 0);
  useMarkRead(order, query.dataUpdatedAt);
  const latest = query.data?.at(-1);
  useAnnouncement(latest?.senderRole === 'agent' ? latest.text : null);

  return (
    // Focusable, so that a keyboard can scroll it. The layout changes as the keypad opens.
    <ScrollView
      {...scrolling}
      tabIndex={0}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
    >
      {foldedCount > 0 && (
        <Button
          variant="outlined"
          size="small"
          label="Show earlier messages"
          className="mt-3 self-center"
          onPress={showEarlier}
        />
      )}
      <View role="log" aria-label="Messages" className="grow justify-end gap-3 px-5 py-4">
        <QueryState
          query={query}
          isEmpty={(messages) => messages.length + unsent.length === 0}
          empty={<NoMessages order={order} />}
        >
          {(messages) => (
            <History
              order={order}
              messages={messages.slice(foldedCount)}
              isWhole={foldedCount === 0}
            />
          )}
        </QueryState>
        {unsent.map((message) => (
          <UnsentBubble key={message.clientId} message={message} canSend={canSend} />
        ))}
      </View>
    </ScrollView>
  );
}
