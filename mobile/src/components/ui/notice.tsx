import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { mix } from '@/theme/palette';
import { type Tone, TONES } from '@/theme/tones';
import { useColors } from '@/theme/use-colors';
import { Decoration } from './decoration';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  danger: CircleAlert,
  warning: TriangleAlert,
};

interface NoticeProps extends PropsWithChildren {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A small control at the right; children go under the text. */
  action?: ReactNode;
  className?: string;
}

export function Notice({
  title,
  message,
  tone = 'info',
  icon,
  action,
  className,
  children,
}: NoticeProps) {
  const colors = useColors();
  const { ink, wash } = TONES[tone];
  const isUrgent = tone === 'danger';
  useAnnouncement(isUrgent || tone === 'warning' ? title : null);

  return (
    <View
      role={isUrgent ? 'alert' : 'status'}
      aria-live={isUrgent ? 'assertive' : 'polite'}
      className={clsx('gap-2 rounded-input border px-3 py-2.5', className)}
      style={{ backgroundColor: colors[wash], borderColor: mix(colors[ink], colors.card, 0.4) }}
    >
      <View className="flex-row items-center gap-2.5">
        <Decoration>
          <Icon icon={icon ?? ICONS[tone] ?? Info} size={17} color={ink} />
        </Decoration>
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-2">
          {/* Under enlarged text the action drops to a line of its own. */}
          <View className="shrink grow basis-[6rem]">
            <Text variant="label" color={ink}>
              {title}
            </Text>
            {message ? (
              <Text variant="secondary" color="ink">
                {message}
              </Text>
            ) : null}
          </View>
          {action ? <View className="-my-2 max-w-full">{action}</View> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
