import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Divided } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Radio } from '@/components/ui/toggles';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { useReportReview } from '@/services/reviews';
import { showToast } from '@/stores/toasts';

const REASONS = [
  'Offensive or hateful',
  'Spam or advertising',
  'Shares private details',
  'Not about this store',
  'Something else',
];

interface ReportReviewSheetProps {
  storeId: string;
  /** Null while the sheet is closed. */
  reviewId: string | null;
  onClose: () => void;
}

export function ReportReviewSheet({ storeId, reviewId, onClose }: ReportReviewSheetProps) {
  const isOnline = useOnline();
  const [reason, setReason] = useState<string | null>(null);
  const report = useReportReview(storeId);

  function close() {
    setReason(null);
    report.reset();
    onClose();
  }

  function send() {
    if (!reviewId || !reason) return;
    report.mutate(
      { id: reviewId, reason },
      {
        onSuccess() {
          showToast("Reported. You won't see that review again");
          close();
        },
      },
    );
  }

  return (
    <Sheet
      visible={reviewId !== null}
      title="Report this review"
      onClose={close}
      footer={
        <>
          {report.error && <Notice tone="danger" title={errorMessage(report.error)} />}
          <Button
            label="Report and hide"
            busy={report.isPending}
            disabled={!reason}
            disabledReason={isOnline ? null : "You can report this once you're back online."}
            onPress={send}
          />
        </>
      }
    >
      <Text color="muted">{"What is wrong with it? Its author isn't told who reported it."}</Text>
      <View role="radiogroup" aria-label="What is wrong with it">
        <Divided>
          {REASONS.map((title) => (
            <Radio
              key={title}
              title={title}
              checked={title === reason}
              onChange={() => setReason(title)}
            />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
