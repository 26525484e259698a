import { router } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import { EmptyState } from '@/components/ui/empty-state';

export function StoreGone() {
  return (
    <EmptyState
      icon={StoreIcon}
      title="This store is no longer here"
      action={{ label: 'Find another', onPress: () => router.dismissTo('/') }}
    />
  );
}
