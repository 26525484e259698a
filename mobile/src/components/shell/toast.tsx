import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FadeUp } from '@/components/ui/fade-up';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { dismissToast, type Toast, useToasts } from '@/stores/toasts';
import { shadows } from '@/theme/shadows';
import { useCramped } from '@/theme/use-cramped';

const SHOWN_MS = 3500;
/** Reaching a button takes longer than reading, above all by keyboard or screen reader. */
const SHOWN_WITH_ACTION_MS = 7000;
const MOST_IN_VIEW = 3;
const ABOVE_TAB_BAR = 96;
const ABOVE_FOOTER = 12;

const useFooterHeight = create(() => 0);

/** Keeps toasts off the footer of the page in front, whose button and reasons must stay in view. */
export function useToastsAbove(footerHeight: number) {
  useFocusEffect(
    useCallback(() => {
      useFooterHeight.setState(footerHeight);
      return () => useFooterHeight.setState(0);
    }, [footerHeight]),
  );
}

/** Mounted once, over every page. */
export function ToastHost() {
  const { toasts } = useToasts();
  const { bottom } = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  const inView = toasts.slice(useCramped() ? -1 : -MOST_IN_VIEW);
  useAnnouncement(toasts.at(-1)?.message);

  return (
    <View
      role="status"
      aria-live="polite"
      aria-atomic={false}
      className="absolute inset-x-3 items-center gap-1.5"
      pointerEvents={inView.some(({ action }) => action) ? 'box-none' : 'none'}
      style={{ bottom: Math.max(bottom + ABOVE_TAB_BAR, footerHeight + ABOVE_FOOTER) }}
    >
      {toasts.map((toast) => (
        <ToastBar key={toast.id} toast={toast} isInView={inView.includes(toast)} />
      ))}
    </View>
  );
}

/** One that is out of view comes back, if its time isn't up, as the newer ones are answered. */
function ToastBar({ toast, isInView }: { toast: Toast; isInView: boolean }) {
  const isCramped = useCramped();
  // A toast stays for as long as its button has the focus.
  const [hasFocus, setFocus] = useState(false);
  const isHeld = hasFocus && isInView;

  useEffect(() => {
    if (isHeld) return;
    const timer = setTimeout(
      () => dismissToast(toast),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, isHeld]);

  if (!isInView) return null;
  return (
    <View className="max-w-full">
      <FadeUp>
        <View
          role="group"
          aria-label={toast.message}
          className="min-h-12 flex-row items-center gap-2.5 rounded-sheet bg-toast px-4"
          style={shadows.floating}
        >
          {toast.icon && !isCramped && <Icon icon={toast.icon} size={16} color="white" />}
          <View className="shrink py-2">
            <Text variant={isCramped ? 'secondary' : 'body'} color="white">
              {toast.message}
            </Text>
            {toast.detail && !isCramped ? (
              <Text variant="secondary" color="white" numberOfLines={2}>
                {toast.detail}
              </Text>
            ) : null}
          </View>
          {toast.action && (
            <Pressable
              className="min-h-11 min-w-11 items-end justify-center"
              onFocus={() => setFocus(true)}
              onBlur={() => setFocus(false)}
              onPress={() => {
                dismissToast(toast);
                toast.action?.onPress();
              }}
            >
              <Text variant={isCramped ? 'secondary' : 'body'} color="brandLight" weight="semibold">
                {toast.action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </FadeUp>
    </View>
  );
}
