import type { Product } from '@home-delivery/core';
import { View } from 'react-native';
import { Divided } from '@/components/ui/divider';
import { Sheet } from '@/components/ui/sheet';
import { Radio } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { optionsOf, type PlanLine } from './plans';

interface SwapSheetProps {
  visible: boolean;
  line: PlanLine;
  chosen: Product;
  onChoose: (product: Product) => void;
  onClose: () => void;
}

export function SwapSheet({ visible, line, chosen, onChoose, onClose }: SwapSheetProps) {
  const { money } = useFormat();
  return (
    <Sheet visible={visible} title={`Swap “${line.wanted}”`} onClose={onClose}>
      <View role="radiogroup" aria-label="Products">
        <Divided>
          {optionsOf(line).map((product) => (
            <Radio
              key={product.id}
              title={product.name}
              subtitle={joinFacts(
                product.prescriptionRequired && 'Prescription',
                product.description,
              )}
              value={money(product.priceMinor)}
              checked={product.id === chosen.id}
              onChange={() => {
                onChoose(product);
                onClose();
              }}
            />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
