import { router } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user-round';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '@/components/ui/brand-gradient';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { haptics } from '@/lib/haptics';
import { plural } from '@/lib/plural';
import { useCartSummary } from '@/stores/cart';
import { motion } from '@/theme/motion';

type TabBarProps = Pick<
  Parameters<NonNullable<ComponentProps<typeof Tabs>['layout']>>[0],
  'state' | 'navigation'
>;

function TabLabel({ label, isActive }: { label: string; isActive?: boolean }) {
  // Five labels share one line, so they grow less than other text.
  return (
    <Text
      variant="tiny"
      weight={isActive ? 'semibold' : 'medium'}
      color={isActive ? 'brandInk' : 'muted'}
      maxFontSizeMultiplier={1.3}
      style={{ fontSize: 11, lineHeight: 15 }}
    >
      {label}
    </Text>
  );
}

interface TabProps {
  label: string;
  icon: LucideIcon;
  isActive: boolean;
  route: TabBarProps['state']['routes'][number] | undefined;
  navigation: TabBarProps['navigation'];
}

function Tab({ label, icon, isActive, route, navigation }: TabProps) {
  const enlarged = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isActive ? 1.15 : 1, motion.spring) }],
  }));

  function open() {
    haptics.light();
    if (route) navigation.navigate(route.name, route.params);
  }

  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      className="h-[60px] flex-1 items-center justify-end gap-1 rounded-tile pb-2"
      onPress={open}
    >
      <Animated.View style={enlarged}>
        <Icon icon={icon} size={22} color={isActive ? 'brand' : 'muted'} strokeWidth={1.8} />
      </Animated.View>
      <TabLabel label={label} isActive={isActive} />
    </Pressable>
  );
}

function CartButton() {
  const { count } = useCartSummary();
  return (
    <Pressable
      role="tab"
      aria-selected={false}
      aria-label={count > 0 ? `Cart, ${plural(count, 'item')}` : 'Cart'}
      className="-mt-[26px] h-[86px] flex-1 items-center justify-between rounded-tile pb-2"
      onPress={() => {
        haptics.light();
        router.push('/cart');
      }}
    >
      <View className="-mb-1 h-16 w-16 items-center justify-center rounded-full border-4 border-card">
        <BrandGradient radius={28} />
        <Icon icon={ShoppingBag} size={24} color="onBrand" />
        {count > 0 && (
          <View className="absolute -right-2 -top-1.5 rounded-full border-2 border-card">
            <CountBadge count={count} inverse />
          </View>
        )}
      </View>
      <TabLabel label="Cart" />
    </Pressable>
  );
}

export function TabBar({ state, navigation }: TabBarProps) {
  const insets = useSafeAreaInsets();
  const page = state.routes[state.index]?.name.split('/')[0];
  // The takeaway map is a part of Home.
  const activeTab = page === 'map' ? 'index' : page;

  function tab(name: string, label: string, icon: LucideIcon) {
    const route = state.routes.find((candidate) => candidate.name.split('/')[0] === name);
    return <Tab {...{ label, icon, route, navigation }} isActive={name === activeTab} />;
  }

  return (
    <View
      role="navigation"
      className="border-t border-outline bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" aria-label="Main" className="flex-row">
        {tab('index', 'Home', House)}
        {tab('search', 'Search', Search)}
        <CartButton />
        {tab('orders', 'Orders', ReceiptText)}
        {tab('profile', 'Profile', User)}
      </View>
    </View>
  );
}
