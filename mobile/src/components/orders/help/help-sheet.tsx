import {
  isOpenStatus,
  mayReportProblem,
  type Order,
  PROBLEM_REPORT_DAYS,
  problemReportSchema,
} from '@home-delivery/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { haptics } from '@/lib/haptics';
import { lastStepTime } from '@/lib/orders/times';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { useReportProblem } from '@/services/orders';
import { type ProblemDraft, setProblemDraft, useOutbox } from '@/stores/outbox';
import { showToast } from '@/stores/toasts';
import { ProblemForm } from './problem-form';
import { isAboutItems } from './problem-words';
import { SupportButton } from './support-button';

/** The report to send, or why the store could do nothing with it yet. */
function readDraft(draft: ProblemDraft) {
  const needsItems = isAboutItems(draft.kind);
  const lineIds = needsItems ? draft.lineIds : [];
  const { data: report, error } = problemReportSchema.safeParse({ ...draft, lineIds });
  if (!report) return { textError: error.issues.find(({ path }) => path[0] === 'text')?.message };
  if (needsItems && lineIds.length === 0) return { itemsError: 'Choose at least one item' };
  if (report.kind === 'other' && !report.text) return { textError: 'Say what happened' };
  return { report };
}

interface HelpSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

/** What is typed stays on the device until it is sent, through a relaunch too. */
export function HelpSheet({ order, visible, onClose }: HelpSheetProps) {
  const { id, number, store, lines } = order;
  const isOnline = useOnline();
  const sending = useReportProblem(id);
  const [wasSubmitted, setSubmitted] = useState(false);
  const closedAt = isOpenStatus(order.status) ? null : lastStepTime(order);
  const mayReport = mayReportProblem(closedAt, useNow());

  const lineIds = lines.length === 1 ? lines.map((line) => line.id) : [];
  const draft = useOutbox((outbox) => outbox.problems[id]) ?? { kind: null, lineIds, text: '' };
  const { report, itemsError, textError } = readDraft(draft);
  const error = (wasSubmitted && itemsError) || (sending.error && errorMessage(sending.error));

  function submit() {
    setSubmitted(true);
    if (!report) return;
    sending.mutate(report, {
      onSuccess() {
        haptics.success();
        showToast('Your report was sent');
        setSubmitted(false);
        onClose();
      },
    });
  }

  const footer = mayReport && draft.kind && (
    <>
      {error ? <Notice tone="danger" title={error} /> : null}
      <Button
        label="Send report"
        busy={sending.isPending}
        disabledReason={isOnline ? null : "You can send this once you're back online."}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet visible={visible} title={`Help with order ${number}`} onClose={onClose} footer={footer}>
      <View className="flex-row flex-wrap gap-x-2">
        {store.phone ? (
          <CallButton phone={store.phone} variant="outlined" label="Call the store" />
        ) : (
          <Text color="muted" className="w-full">{`${store.name} has given no phone number.`}</Text>
        )}
        <SupportButton />
      </View>
      {mayReport ? (
        <ProblemForm
          order={order}
          draft={draft}
          textError={wasSubmitted ? textError : undefined}
          onChange={(changed) => setProblemDraft(id, changed)}
        />
      ) : (
        <Text color="muted">
          {`A problem can be reported for ${PROBLEM_REPORT_DAYS} days after an order ends.`}
        </Text>
      )}
    </Sheet>
  );
}
