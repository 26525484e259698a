import type { PublicReview } from '@home-delivery/core';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface ReviewCardProps {
  title: string;
  review: Omit<PublicReview, 'authorName'>;
  onReport?: () => void;
}

export function ReviewCard({ title, review, onReport }: ReviewCardProps) {
  const format = useFormat();
  return (
    <Card role="article" className="items-start gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 self-stretch">
        <Text variant="item" className="max-w-full">
          {title}
        </Text>
        <Text variant="secondary">{format.day(review.createdAt)}</Text>
      </View>
      <Stars value={review.stars} />
      {review.text ? <Text className="max-w-full">{review.text}</Text> : null}
      {onReport && (
        <Button
          variant="text"
          size="small"
          label="Report"
          aria-label={`Report the review by ${title}`}
          className="-my-2.5 self-end"
          onPress={onReport}
        />
      )}
    </Card>
  );
}
