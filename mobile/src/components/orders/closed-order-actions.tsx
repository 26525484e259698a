import { type Order, REVIEW_EDIT_DAYS, isHandedOver } from '@home-delivery/core';
import dayjs from 'dayjs';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';
import { ReviewSheet } from '@/components/reviews/review-sheet';
import { Button } from '@/components/ui/button';
import { useNow } from '@/hooks/use-now';
import { ReorderButton } from './reorder-button';

// Counted in hours, as the server does, so that a clock change doesn't move the end.
const mayReview = ({ status, review }: Order, now: number) =>
  review ? dayjs(now).diff(review.createdAt, 'hour') < REVIEW_EDIT_DAYS * 24 : isHandedOver(status);

export function ClosedOrderActions({ order }: { order: Order }) {
  const [isReviewing, setReviewing] = useState(false);
  const isReviewable = mayReview(order, useNow());

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ReorderButton
        orders={[order]}
        variant={isReviewable ? 'outlined' : 'main'}
        className="grow"
      />
      {isReviewable && (
        <Button
          icon={Star}
          label={order.review ? 'Edit review' : 'Rate store'}
          className="grow"
          onPress={() => setReviewing(true)}
        />
      )}
      <ReviewSheet order={order} visible={isReviewing} onClose={() => setReviewing(false)} />
    </View>
  );
}
