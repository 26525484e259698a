import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { haptics } from '@/lib/haptics';
import { motion } from '@/theme/motion';
import { Icon } from './icon';
import { ListRow } from './list-row';

interface MarkProps {
  checked: boolean;
}

function Tick({ checked, shape }: MarkProps & { shape: string }) {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center',
        shape,
        checked ? 'bg-brand' : 'border-[1.5px] border-control',
      )}
    >
      {checked && <Icon icon={Check} size={15} color="onBrand" strokeWidth={3} />}
    </View>
  );
}

/** The circle alone, for a control of your own that has the radio role. */
export const RadioMark = ({ checked }: MarkProps) => (
  <Tick checked={checked} shape="rounded-full" />
);

const CheckMark = ({ checked }: MarkProps) => <Tick checked={checked} shape="rounded-[7px]" />;

function SwitchMark({ checked }: MarkProps) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(checked ? 18 : 0, motion.normal) }],
  }));
  return (
    <View className={clsx('h-7 w-[46px] rounded-full p-0.5', checked ? 'bg-brand' : 'bg-control')}>
      <Animated.View style={slide}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

interface ToggleProps extends Omit<ComponentProps<typeof ListRow>, 'onPress' | 'trailing'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

const MARKS = { switch: SwitchMark, checkbox: CheckMark, radio: RadioMark };

/** The whole row is the control, with the mark at its right. */
function Toggle({ role, checked, onChange, ...row }: ToggleProps & { role: keyof typeof MARKS }) {
  const Mark = MARKS[role];
  return (
    <ListRow
      {...row}
      role={role}
      aria-checked={checked}
      trailing={<Mark checked={checked} />}
      onPress={() => {
        haptics.light();
        onChange(role === 'radio' || !checked);
      }}
    />
  );
}

export const Switch = (props: ToggleProps) => <Toggle {...props} role="switch" />;
export const Checkbox = (props: ToggleProps) => <Toggle {...props} role="checkbox" />;
export const Radio = (props: ToggleProps) => <Toggle {...props} role="radio" />;
