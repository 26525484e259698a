import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { type ScrollView, View } from 'react-native';
import { FormScroll } from '@/components/ui/keyboard';

export interface PageBodyProps extends PropsWithChildren {
  /** Turn it off for a page that brings its own list or map; it then has no padding either. */
  scroll?: boolean;
  /** Turn it off for content that reaches the edges and still scrolls. */
  padded?: boolean;
  scrollRef?: Ref<ScrollView>;
  footer?: ReactNode;
}

/** The padding of a page, for a list that scrolls by itself. It clears the cart button. */
export const PAGE_PADDING = { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 40 } as const;

export function PageBody({
  scroll = true,
  padded = true,
  scrollRef,
  footer,
  children,
}: PageBodyProps) {
  if (scroll) {
    return (
      <FormScroll ref={scrollRef} role="main" style={{ flex: 1 }} footer={footer}>
        <View className={clsx('grow', padded && 'gap-3')} style={padded && PAGE_PADDING}>
          {children}
        </View>
      </FormScroll>
    );
  }
  return (
    <>
      <View role="main" className="flex-1">
        {children}
      </View>
      {footer}
    </>
  );
}
