import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { useColors } from '@/theme/use-colors';
import { BarTitle } from './bar-title';
import { goBack } from './go-back';
import { PageBody, type PageBodyProps } from './page-body';
import { PageFooter } from './page-footer';
import { TopBar } from './top-bar';
import { useDocumentTitle } from './use-document-title';
import { usePageFocus } from './use-page-focus';

interface PageProps extends PageBodyProps {
  title: string;
  subtitle?: string;
  /** Between the back button and the title. */
  leading?: ReactNode;
  /** At the right of the title. */
  accessory?: ReactNode;
  /** Where Back leads after a deep link, or `false` for a page with no way back. */
  back?: Href | false;
  offlineHint?: string;
}

/** A pushed page. Its footer rides above the keyboard. */
export function Page({
  title,
  subtitle,
  leading,
  accessory,
  footer,
  back = '/',
  offlineHint,
  ...body
}: PageProps) {
  const { page } = useColors();
  useDocumentTitle(title);
  usePageFocus();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A body that scrolls makes its own room.
      enabled={body.scroll === false}
      style={{ flex: 1, backgroundColor: page }}
    >
      <TopBar offlineHint={offlineHint}>
        {back !== false && (
          <IconButton icon={ChevronLeft} label="Back" tapId="back" onPress={() => goBack(back)} />
        )}
        {leading}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 p-1">
          <BarTitle title={title} subtitle={subtitle} />
          {accessory ? <View className="max-w-full">{accessory}</View> : null}
        </View>
      </TopBar>
      <PageBody {...body} footer={<PageFooter>{footer}</PageFooter>} />
    </KeyboardAvoidingView>
  );
}
