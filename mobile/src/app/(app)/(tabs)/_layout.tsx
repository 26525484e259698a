import { Tabs } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';
import { AddressSwitcher } from '@/components/addresses/address-switcher';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { NavigatorView } from '@/components/session/navigator-view';
import { TabBar } from '@/components/shell/tab-bar';
import { TopBar } from '@/components/shell/top-bar';

/** A browser's Back retraces every step. A phone's back key visits each tab once. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

export default function TabsLayout() {
  return (
    <View className="flex-1 bg-page">
      <TopBar>
        <AddressSwitcher />
        <NotificationBell />
      </TopBar>
      <Tabs
        backBehavior={BACK_BEHAVIOR}
        screenOptions={{ headerShown: false }}
        tabBar={() => null}
        layout={(tabs) => (
          <>
            <NavigatorView {...tabs} />
            <TabBar state={tabs.state} navigation={tabs.navigation} />
          </>
        )}
      />
    </View>
  );
}
