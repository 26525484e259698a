import { clsx } from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { Ref } from 'react';
import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const END = 'h-11 w-11 items-center justify-center rounded-full';

/** For the control that a stepper replaces, whose next tap is meant for the plus. */
export const plusTapId = (name: string) => `more ${name}`;

interface StepperProps {
  /** What is counted, for the buttons' labels. */
  name: string;
  value: number;
  /** With 1, the last one can't be removed. */
  min?: 0 | 1;
  max: number;
  /** Called with 0 when the last one is removed. */
  onChange: (value: number) => void;
  variant?: 'quiet' | 'brand';
  /** The plus button, to give it the focus when the stepper replaces another control. */
  plusRef?: Ref<View>;
}

export function Stepper({
  name,
  value,
  min = 0,
  max,
  onChange,
  variant = 'quiet',
  plusRef,
}: StepperProps) {
  const ink = variant === 'brand' ? 'brandInk' : 'ink';
  const isLeast = value <= min;
  const removes = value === 1 && !isLeast;
  const isFull = value >= max;
  const step = (by: number) => () => {
    haptics.light();
    onChange(value + by);
  };

  return (
    <View role="group" aria-label={`Quantity of ${name}`} className="-mx-1 flex-row items-center">
      <View
        className={clsx(
          'absolute inset-1 rounded-full border',
          variant === 'brand' ? 'border-brand bg-brand-wash' : 'border-outline bg-quiet',
        )}
      />
      <Pressable
        aria-label={removes ? `Remove ${name}` : `One less ${name}`}
        className={END}
        disabled={isLeast}
        onPress={step(-1)}
      >
        <Icon icon={removes ? Trash : Minus} size={16} color={isLeast ? 'control' : ink} />
      </Pressable>
      <Text
        variant="item"
        color={ink}
        numeric
        aria-live="polite"
        className="pointer-events-none -mx-1.5 min-w-5 text-center"
      >
        {String(value)}
      </Text>
      <Pressable
        ref={plusRef}
        tapId={plusTapId(name)}
        aria-label={`One more ${name}`}
        className={END}
        disabled={isFull}
        onPress={step(1)}
      >
        <Icon icon={Plus} size={16} color={isFull ? 'control' : ink} />
      </Pressable>
    </View>
  );
}
