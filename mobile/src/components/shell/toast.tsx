import { useFocusEffect } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FadeUp } from '@/components/ui/fade-up';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { onSignOut } from '@/stores/session';
import { shadows } from '@/theme/shadows';
import { useCramped } from '@/theme/use-cramped';

const SHOWN_MS = 3500;
/** Reaching a button takes longer than reading, above all by keyboard or screen reader. */
const SHOWN_WITH_ACTION_MS = 7000;
const ABOVE_TAB_BAR = 96;
const ABOVE_FOOTER = 12;

interface ToastOptions {
  icon?: LucideIcon;
  /** A smaller line under the message. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ toast: (ToastOptions & { message: string }) | null }>(() => ({
  toast: null,
}));

const dismiss = () => useToast.setState({ toast: null });

export function showToast(message: string, options?: ToastOptions) {
  useToast.setState({ toast: { message, ...options } });
}

// A toast can name what the customer did, and its action can bring that back.
onSignOut(dismiss);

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
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  const isCramped = useCramped();
  // A toast stays for as long as its button has the focus.
  const [held, setHeld] = useState<object | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast || toast === held) return;
    const timer = setTimeout(dismiss, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, held]);

  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute inset-x-3 items-center"
      pointerEvents={toast?.action ? 'box-none' : 'none'}
      style={{ bottom: Math.max(bottom + ABOVE_TAB_BAR, footerHeight + ABOVE_FOOTER) }}
    >
      {toast && (
        <FadeUp key={toast.message}>
          <View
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
                onFocus={() => setHeld(toast)}
                onBlur={() => setHeld(null)}
                onPress={() => {
                  dismiss();
                  toast.action?.onPress();
                }}
              >
                <Text
                  variant={isCramped ? 'secondary' : 'body'}
                  color="brandLight"
                  weight="semibold"
                >
                  {toast.action.label}
                </Text>
              </Pressable>
            )}
          </View>
        </FadeUp>
      )}
    </View>
  );
}
