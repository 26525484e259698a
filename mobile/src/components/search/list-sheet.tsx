import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { readSearchText, toOneLine } from '@/lib/search/search-text';

interface ListSheetProps {
  visible: boolean;
  onSearch: (text: string) => void;
  onClose: () => void;
}

/** Room to write or paste a list line by line. Closing it keeps what was written. */
export function ListSheet({ visible, onSearch, onClose }: ListSheetProps) {
  const [text, setText] = useState('');
  const asked = readSearchText(text);

  const submit = (
    <Button
      size="large"
      label="Find stores"
      disabled={!text.trim() || asked.kind === 'refused'}
      onPress={() => {
        onSearch(toOneLine(text));
        onClose();
      }}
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
        placeholder={'milk\nbread\nibuprofen'}
        value={text}
        error={asked.kind === 'refused' ? asked.reason : null}
        onChangeText={setText}
      />
    </Sheet>
  );
}
