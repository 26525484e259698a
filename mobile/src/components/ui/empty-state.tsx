import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Button, type ButtonProps } from './button';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, tone, action, children }: EmptyStateProps) {
  useAnnouncement(title);
  return (
    <View className="grow items-center justify-center gap-4 px-2 py-10">
      <IconTile icon={icon} tone={tone} size={72} />
      <View role="status" aria-live="polite" className="max-w-full gap-1">
        <Text variant="row" className="text-center">
          {title}
        </Text>
        {hint ? (
          <Text color="muted" className="text-center">
            {hint}
          </Text>
        ) : null}
      </View>
      {action && <Button className="min-w-40" {...action} />}
      {children}
    </View>
  );
}
