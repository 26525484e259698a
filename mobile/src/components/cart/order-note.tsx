import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { editCartOrExplain } from '@/components/products/cart-actions';
import { NoteField, readNote } from '@/components/products/note-field';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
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
      <ListRow
        leading={<Icon icon={MessageSquareText} color="brand" />}
        title={saved ? 'Note for the store' : 'Add a note for the store'}
        subtitle={saved && `“${saved}”`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={`Note for ${store.name}`}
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
