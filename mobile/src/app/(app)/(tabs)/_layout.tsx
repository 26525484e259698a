import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { TabBar } from '@/components/shell/tab-bar';
import { TopBar } from '@/components/shell/top-bar';

export default function TabsLayout() {
  return (
    <View className="flex-1 bg-page">
      <TopBar />
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} cartCount={0} />}
      />
    </View>
  );
}
