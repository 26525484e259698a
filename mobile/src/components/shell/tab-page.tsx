import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { PageBody, type PageBodyProps } from './page-body';
import { useDocumentTitle } from './use-document-title';
import { usePageFocus } from './use-page-focus';

interface TabPageProps extends PageBodyProps {
  title: string;
  /** For a page that draws its own heading. */
  hideTitle?: boolean;
}

/** The page of a tab. The top bar, the offline banner and the tab bar come from the layout. */
export function TabPage({ title, hideTitle, children, ...body }: TabPageProps) {
  useDocumentTitle(title);
  usePageFocus();
  return (
    <View className="flex-1 bg-page">
      <PageBody {...body}>
        {!hideTitle && (
          <Text
            variant="title"
            heading={1}
            className={body.scroll === false ? 'px-5 pt-4' : undefined}
          >
            {title}
          </Text>
        )}
        {children}
      </PageBody>
    </View>
  );
}
