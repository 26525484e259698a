import { shownRating } from '@home-delivery/core';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const SCORES = [1, 2, 3, 4, 5];

function OneStar({ isLit, size }: { isLit: boolean; size: number }) {
  return (
    <Icon
      icon={Star}
      size={size}
      color={isLit ? 'star' : 'control'}
      filled={isLit}
      strokeWidth={1.5}
    />
  );
}

export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  return (
    <View accessible role="img" aria-label={`${value} of 5 stars`} className="flex-row gap-0.5">
      {SCORES.map((score) => (
        <OneStar key={score} isLit={score <= Math.round(value)} size={size} />
      ))}
    </View>
  );
}

export function StarsInput({ value, onChange }: { value: number; onChange: (to: number) => void }) {
  return (
    <View role="radiogroup" aria-label="Rating" className="flex-row justify-center gap-1">
      {SCORES.map((score) => (
        <Pressable
          key={score}
          role="radio"
          aria-label={score === 1 ? '1 star' : `${score} stars`}
          aria-checked={score === value}
          className="h-12 w-12 items-center justify-center rounded-full"
          onPress={() => {
            haptics.light();
            onChange(score);
          }}
        >
          <OneStar isLit={score <= value} size={38} />
        </Pressable>
      ))}
    </View>
  );
}

interface RatingProps {
  average: number;
  count: number;
  showCount?: boolean;
}

/** A star and the average, or "New" for a store that nobody has rated. */
export function Rating({ average, count, showCount }: RatingProps) {
  const score = shownRating(average).toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={count > 0 ? `Rated ${score} of 5 by ${count}` : 'Not rated yet'}
      className="flex-row items-center gap-1"
    >
      <OneStar isLit={count > 0} size={13} />
      <Text variant="secondary" numeric>
        <Text color="ink" weight="bold">
          {count > 0 ? score : 'New'}
        </Text>
        {showCount && count > 0 && ` (${count})`}
      </Text>
    </View>
  );
}
