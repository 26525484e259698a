import { type Order, isHandedOver, isReviewEditable } from '@home-delivery/core';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';
import { ReviewSheet } from '@/components/reviews/review-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useHasUnsentReview } from '@/services/reviews';
import { ReorderButton } from './reorder-button';

const mayReview = ({ status, review }: Order, now: number) =>
  review ? !review.removed && isReviewEditable(review, now) : isHandedOver(status);

export function ClosedOrderActions({ order }: { order: Order }) {
  const [isReviewing, setReviewing] = useState(false);
  const isReviewable = mayReview(order, useNow());
  const hasUnsentReview = useHasUnsentReview(order);

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {isReviewable && hasUnsentReview && (
        <Text variant="secondary" className="w-full text-center">
          {"What you wrote is saved on this device, and isn't submitted yet."}
        </Text>
      )}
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
