import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { Page } from '@/components/shell/page';
import { EmptyState } from '@/components/ui/empty-state';

export default function NotFoundScreen() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={Compass}
        title="There is nothing at this address"
        hint="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
