import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  danger?: boolean;
  onPress: () => void;
}

/** Swiping left reveals the actions. Each must also be reachable without a swipe. */
export function SwipeRow({ actions, children }: PropsWithChildren<{ actions: SwipeAction[] }>) {
  const row = useRef<SwipeableMethods>(null);
  const [isOpen, setOpen] = useState(false);

  const tiles = () => (
    <View className="flex-row gap-2 py-1.5 pl-2" aria-hidden={!isOpen}>
      {actions.map(({ label, icon, danger, onPress }) => (
        <Pressable
          key={label}
          disabled={!isOpen}
          className={clsx(
            'w-16 items-center justify-center gap-1 rounded-input',
            danger ? 'bg-danger-fill' : 'bg-brand',
          )}
          onPress={() => {
            row.current?.close();
            onPress();
          }}
        >
          <Icon icon={icon} size={20} color={danger ? 'white' : 'onBrand'} />
          <Text variant="tiny" color={danger ? 'white' : 'onBrand'} numberOfLines={1}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      rightThreshold={32}
      containerStyle={{ overflow: 'visible' }}
      renderRightActions={tiles}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableWillClose={() => setOpen(false)}
    >
      {children}
      {/* A mouse that lets go over a control would click it, so the moving row is covered. */}
      {isOpen && <View className="absolute inset-0" />}
    </Swipeable>
  );
}
