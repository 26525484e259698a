import type { Order, Refund, RefundState } from '@home-delivery/core';
import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { joinFacts } from '@/lib/join-facts';
import { isUncharged } from '@/lib/orders/amounts';
import { useOutbox } from '@/stores/outbox';
import { HelpSheet } from './help-sheet';
import { PROBLEM_LABELS, problemText } from './problem-words';

const REFUND_WORDS: Record<RefundState, string> = {
  pending: 'on its way back',
  refunded: 'refunded',
  failed: 'to be repaid another way',
  manual: 'to be repaid to you',
  deducted: 'taken off your total',
};

/** A cancellation's notice already tells of one refund of everything, and of an order never paid. */
const isInCancellation = (order: Order, { amountMinor }: Refund) =>
  isUncharged(order) || (order.status === 'cancelled' && amountMinor === order.totalMinor);

/** What was reported and what was refunded, oldest first. */
function historyOf(order: Order, { money }: Format) {
  const problems = order.problems.map((problem) => ({
    at: problem.createdAt,
    icon: Flag,
    tone: 'warning' as const,
    title: `You reported: ${PROBLEM_LABELS[problem.kind].toLowerCase()}`,
    details: problemText(order, problem),
  }));
  const refunds = order.refunds
    .filter((refund) => !isInCancellation(order, refund))
    .map(({ createdAt, amountMinor, state, reason }) => ({
      at: createdAt,
      icon: Undo2,
      tone: 'success' as const,
      title: `${money(amountMinor)} ${REFUND_WORDS[state]}`,
      details: reason,
    }));
  return [...problems, ...refunds].sort((a, b) => a.at.localeCompare(b.at));
}

export function HelpCard({ order }: { order: Order }) {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const hasDraft = useOutbox(({ problems }) => Boolean(problems[order.id]?.text));

  return (
    <Card padding="rows">
      <Divided>
        {historyOf(order, format).map(({ at, details, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            subtitle={joinFacts(details, format.dayAndTime(at, order.store.timeZone))}
          />
        ))}
        <ListRow
          icon={LifeBuoy}
          title="Get help"
          value={hasDraft ? 'Report not sent' : undefined}
          onPress={() => setOpen(true)}
        />
      </Divided>
      <HelpSheet order={order} visible={isOpen} onClose={() => setOpen(false)} />
    </Card>
  );
}
