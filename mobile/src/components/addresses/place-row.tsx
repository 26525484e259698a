import type { ComponentProps } from 'react';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

/** One choice of the place sheet. */
export function PlaceRow({ chosen, ...row }: ComponentProps<typeof ListRow> & { chosen: boolean }) {
  return (
    <Card padding="none" selected={chosen}>
      <ListRow className="rounded-card px-3.5" tone={chosen ? 'brand' : 'neutral'} {...row} />
    </Card>
  );
}
