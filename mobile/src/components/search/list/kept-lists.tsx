import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { plural } from '@/lib/plural';
import { joinList } from '@/lib/search/search-text';
import { deleteList, keepList, type KeptList, useKeptLists } from '@/stores/shopping-lists';
import { showUndo } from '@/stores/toasts';

const SHOWN_ITEMS = 3;

const previewOf = ({ items }: KeptList) =>
  joinList(items.slice(0, SHOWN_ITEMS)) + (items.length > SHOWN_ITEMS ? '…' : '');

function remove(list: KeptList) {
  deleteList(list);
  showUndo('List deleted', () => keepList(list.items, list.name));
}

export function KeptLists({ onOpen }: { onOpen: (text: string) => void }) {
  const lists = useKeptLists();
  if (lists.length === 0) return null;
  return (
    <View role="group" aria-label="Your lists">
      <SectionHeader title="Your lists" />
      <Card padding="rows">
        <Divided>
          {lists.map((list) => {
            const title = list.name || previewOf(list);
            return (
              <View key={[list.name, ...list.items].join()} className="flex-row items-center">
                <ListRow
                  className="flex-1"
                  icon={ListChecks}
                  title={title}
                  subtitle={list.name ? previewOf(list) : plural(list.items.length, 'item')}
                  trailing={false}
                  onPress={() => onOpen(joinList(list.items))}
                />
                <IconButton
                  variant="plain"
                  icon={Trash}
                  label={`Delete ${title}`}
                  onPress={() => remove(list)}
                />
              </View>
            );
          })}
        </Divided>
      </Card>
    </View>
  );
}
