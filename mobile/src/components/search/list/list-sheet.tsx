import { splitList } from '@home-delivery/core';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { joinList, readSearchText } from '@/lib/search/search-text';
import {
  hasSameItems,
  keepList,
  MAX_LIST_NAME_LENGTH,
  useKeptLists,
} from '@/stores/shopping-lists';

interface ListSheetProps {
  visible: boolean;
  /** The list to change. None for a new one. */
  items?: string[];
  onSearch: (text: string) => void;
  onClose: () => void;
}

/** Room to write or paste a list line by line, and to name it. Closing it keeps what was written. */
export function ListSheet({ visible, items = [], onSearch, onClose }: ListSheetProps) {
  const kept = useKeptLists().find((list) => hasSameItems(list.items, items));
  const [typed, setTyped] = useState<{ text?: string; name?: string }>({});
  const { text = items.join('\n'), name = kept?.name ?? '' } = typed;
  const asked = readSearchText(text);
  const written = splitList(text);

  function find() {
    if (written.length > 1 || name.trim()) keepList(written, name.trim(), kept);
    onSearch(joinList(written));
    setTyped({});
    onClose();
  }

  const submit = (
    <Button
      size="large"
      label={items.length > 0 ? 'Save list' : 'Find stores'}
      disabled={written.length === 0 || asked.kind === 'refused'}
      onPress={find}
    />
  );

  return (
    <Sheet visible={visible} title="Shopping list" onClose={onClose} footer={submit}>
      <Field
        multiline
        numberOfLines={6}
        autoCapitalize="none"
        label="What you need"
        hint="One thing on each line, or with commas between."
        placeholder={'2 bananas\n500 g carrots\na loaf of bread'}
        value={text}
        error={asked.kind === 'refused' ? asked.reason : null}
        onChangeText={(value) => setTyped({ ...typed, text: value })}
      />
      <Field
        label="Name (optional)"
        placeholder="Weekly shop"
        maxLength={MAX_LIST_NAME_LENGTH}
        value={name}
        onChangeText={(value) => setTyped({ ...typed, name: value })}
      />
    </Sheet>
  );
}
