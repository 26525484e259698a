import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { View } from 'react-native';
import { editCartOrExplain } from '@/components/products/cart-actions';
import { NoteField, readNote } from '@/components/products/note-field';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { setOrderNote } from '@/lib/cart/edits';
import type { CartGroup } from '@/lib/cart/model';

/** The note on one store's whole order, and the sheet that changes it. */
export function OrderNote({ group: { store, note: saved } }: { group: CartGroup }) {
  const [isOpen, setOpen] = useState(false);
  // Kept when the sheet is closed unsaved, so that it is there on the next visit.
  const [typed, setTyped] = useState<string | null>(null);
  const { note, error } = readNote(typed ?? saved);

  function save() {
    setOpen(false);
    if (editCartOrExplain((cart) => setOrderNote(cart, store.id, note))) setTyped(null);
  }

  return (
    <>
      <Pressable
        className="min-h-[52px] flex-row items-center gap-2.5 py-2"
        onPress={() => setOpen(true)}
      >
        <Icon icon={MessageSquareText} color="brand" />
        <View className="flex-1">
          <Text weight="medium">{saved ? 'Note for the store' : 'Add a note for the store'}</Text>
          {saved ? <Text variant="secondary">{`“${saved}”`}</Text> : null}
        </View>
        <Icon icon={ChevronRight} size={16} color="muted" />
      </Pressable>
      <Sheet
        visible={isOpen}
        title={`Note for ${store.name}`}
        titleLines={2}
        onClose={() => setOpen(false)}
        footer={<Button size="large" label="Save note" disabled={Boolean(error)} onPress={save} />}
      >
        <NoteField
          label="Note for this order"
          placeholder="No cutlery or bag, thanks"
          value={typed ?? saved}
          onChangeText={setTyped}
        />
      </Sheet>
    </>
  );
}
