import {
  MAX_REVIEW_LENGTH,
  type Order,
  REVIEW_EDIT_DAYS,
  type ReviewInput,
  reviewInputSchema,
} from '@home-delivery/core';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { StarsInput } from '@/components/ui/stars';
import { haptics } from '@/lib/haptics';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { isSameReview, useSaveReview } from '@/services/reviews';
import { setReviewDraft, useOutbox } from '@/stores/outbox';
import { showToast, showUndo } from '@/stores/toasts';
import { ReviewCard } from './review-card';

interface ReviewSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

/** The form's values, and the review that has been saved since they were begun. */
function useReviewForm({ id, review }: Order, isOpen: boolean) {
  const [atOpening, setAtOpening] = useState(review);
  if (!isOpen && atOpening !== review) setAtOpening(review);

  const saved = useOutbox((outbox) => outbox.reviews[id]);
  const { stars, text } = saved ?? review ?? { stars: 0, text: '' };
  const replaces = saved ? saved.replaces : atOpening;
  const draft = { stars, text, replaces };
  return {
    draft,
    hasChanges: !isSameReview(draft, review),
    newer: isSameReview(review, replaces) ? null : review,
    edit: (change: Partial<ReviewInput>) => setReviewDraft(id, { ...draft, ...change }),
  };
}

/** What is typed stays on the device until it is submitted, through a relaunch too. */
export function ReviewSheet({ order, visible, onClose }: ReviewSheetProps) {
  const isOnline = useOnline();
  const save = useSaveReview(order);
  const form = useReviewForm(order, visible);
  const [wasSubmitted, setSubmitted] = useState(false);
  const { data: review, error } = reviewInputSchema.safeParse(form.draft);
  const errorOf = (field: keyof ReviewInput) =>
    error?.issues.find(({ path }) => wasSubmitted && path[0] === field)?.message;
  // The socket can bring this device's own review before the reply does.
  const newer = visible && !save.isPending ? form.newer : null;
  const problem = errorOf('stars') ?? (save.error && !newer && errorMessage(save.error));

  function submit() {
    setSubmitted(true);
    if (!review) return;
    save.mutate(review, {
      onSuccess() {
        haptics.success();
        showToast('Thanks for your review');
        onClose();
      },
    });
  }

  function keepNewer() {
    setReviewDraft(order.id, null);
    save.reset();
    onClose();
    if (form.hasChanges) showUndo('Draft discarded', () => setReviewDraft(order.id, form.draft));
  }

  const submitting = {
    busy: save.isPending,
    disabledReason: isOnline ? null : "You can submit this once you're back online.",
    onPress: submit,
  };
  // Keep takes the place of Submit, so a tap that was meant for Submit replaces nothing.
  const footer = newer ? (
    <>
      {form.hasChanges && <Button variant="outlined" label="Replace it" {...submitting} />}
      <Button label="Keep the saved review" onPress={keepNewer} />
    </>
  ) : (
    <Button label="Submit" {...submitting} />
  );

  return (
    <Sheet visible={visible} title={`Rate ${order.store.name}`} onClose={onClose} footer={footer}>
      {newer && (
        <>
          <Notice tone="warning" title="You have already reviewed this order" />
          <ReviewCard title="Your saved review" review={newer} />
        </>
      )}
      <StarsInput value={form.draft.stars} onChange={(stars) => form.edit({ stars })} />
      {problem ? <Notice tone="danger" title={problem} /> : null}
      <Field
        multiline
        label="Your review (optional)"
        value={form.draft.text}
        error={errorOf('text')}
        counter={MAX_REVIEW_LENGTH}
        hint={`Shown with your first name. You can edit it for ${REVIEW_EDIT_DAYS} days.`}
        onChangeText={(text) => form.edit({ text })}
      />
    </Sheet>
  );
}
