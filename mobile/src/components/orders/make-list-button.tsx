import { MAX_LIST_ITEMS, type Order } from '@home-delivery/core';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Button } from '@/components/ui/button';
import { itemsOfOrder, joinList } from '@/lib/search/search-text';
import { keepList } from '@/stores/shopping-lists';

/** Keeps what was ordered as a shopping list, and opens it in Search. */
export function MakeListButton({ order }: { order: Order }) {
  const items = itemsOfOrder(order.lines);
  if (items.length < 2 || items.length > MAX_LIST_ITEMS) return null;

  function makeList() {
    keepList(items);
    router.navigate({ pathname: '/search', params: { q: joinList(items) } });
  }
  return (
    <Button variant="outlined" icon={ListChecks} label="Make a shopping list" onPress={makeList} />
  );
}
