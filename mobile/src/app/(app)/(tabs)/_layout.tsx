import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { AddressSwitcher } from '@/components/addresses/address-switcher';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { TabBar } from '@/components/shell/tab-bar';
import { TopBar } from '@/components/shell/top-bar';

export default function TabsLayout() {
  return (
    <View className="flex-1 bg-page">
      <TopBar>
        <AddressSwitcher />
        <NotificationBell />
      </TopBar>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </View>
  );
}
