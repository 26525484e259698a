import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, TONES } from '@/theme/tones';
import { useColors } from '@/theme/use-colors';
import { Icon } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Tag({ label, tone = 'neutral', icon, className }: TagProps) {
  const { ink, wash } = TONES[tone];
  const backgroundColor = useColors()[wash];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-[7px] px-2 py-[3px]',
        className,
      )}
      style={{ backgroundColor }}
    >
      {icon && <Icon icon={icon} size={12} color={ink} strokeWidth={2.4} />}
      <Text variant="tiny" color={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
