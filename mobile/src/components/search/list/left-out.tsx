import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { Checkbox } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { type RowActions, SwapButton } from './plan-stop';
import type { PlanRow } from './plans';

interface LeftOutProps extends RowActions {
  title: string;
  rows: PlanRow[];
}

/** Guesses or removed rows. Ticking one puts it in the plan. */
export function LeftOut({ title, rows, onEdit, onSwap }: LeftOutProps) {
  const { money } = useFormat();
  if (rows.length === 0) return null;
  return (
    <Card role="group" aria-label={title} className="pb-1">
      <Text variant="row" heading={2}>
        {title}
      </Text>
      <Divided>
        {rows.map((row) => (
          <View key={row.key} className="flex-row items-center">
            <Checkbox
              className="flex-1"
              title={row.product.name}
              subtitle={joinFacts(
                `For “${row.label}”`,
                row.store.name,
                money(row.product.priceMinor),
              )}
              checked={false}
              onChange={() => onEdit(row, { productId: row.product.id })}
            />
            <SwapButton row={row} onSwap={onSwap} />
          </View>
        ))}
      </Divided>
    </Card>
  );
}
