import {
  MAX_REVIEW_LENGTH,
  type Order,
  REVIEW_EDIT_DAYS,
  reviewInputSchema,
} from '@home-delivery/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { showToast } from '@/components/shell/toast';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { StarsInput } from '@/components/ui/stars';
import { useOnline } from '@/hooks/use-online';
import { haptics } from '@/lib/haptics';
import { errorMessage } from '@/services/api';
import { useSaveReview } from '@/services/reviews';

interface ReviewSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

/** Closing it keeps what was typed, for as long as the order is on screen. */
export function ReviewSheet({ order, visible, onClose }: ReviewSheetProps) {
  const isOnline = useOnline();
  const save = useSaveReview(order);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reviewInputSchema),
    values: { stars: order.review?.stars ?? 0, text: order.review?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  const problem = fieldState.error?.message ?? (save.error && errorMessage(save.error));

  const submit = handleSubmit((review) =>
    save.mutate(review, {
      onSuccess() {
        haptics.success();
        showToast('Thanks for your review');
        onClose();
      },
    }),
  );

  return (
    <Sheet
      visible={visible}
      title={`Rate ${order.store.name}`}
      onClose={onClose}
      footer={
        <Button
          label="Submit"
          busy={save.isPending}
          disabledReason={isOnline ? null : "You can submit this once you're back online."}
          onPress={() => void submit()}
        />
      }
    >
      <StarsInput value={stars.value} onChange={stars.onChange} />
      {problem ? <Notice tone="danger" title={problem} /> : null}
      <FormField
        multiline
        control={control}
        name="text"
        label="Your review (optional)"
        counter={MAX_REVIEW_LENGTH}
        hint={`Shown with your first name. You can edit it for ${REVIEW_EDIT_DAYS} days.`}
      />
    </Sheet>
  );
}
