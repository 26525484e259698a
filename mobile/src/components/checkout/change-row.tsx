import type { ComponentProps } from 'react';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

/** A card that shows one choice, and opens the sheet that changes it. */
export function ChangeRow({ verb, ...row }: ComponentProps<typeof ListRow> & { verb: string }) {
  return (
    <Card padding="rows">
      <ListRow
        className="py-3"
        trailing={
          <Text variant="label" color="brandInk">
            {verb}
          </Text>
        }
        {...row}
      />
    </Card>
  );
}
