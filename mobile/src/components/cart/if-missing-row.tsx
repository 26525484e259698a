import { IF_MISSING, type IfMissing } from '@home-delivery/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { editCartOrExplain } from '@/components/products/cart-actions';
import { Divided } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Radio } from '@/components/ui/toggles';
import { useCart } from '@/stores/cart';

const TITLE = 'If an item is missing';

const CHOICES: Record<IfMissing, { title: string; subtitle: string }> = {
  refund: { title: 'Refund it', subtitle: "You get the rest, and don't pay for what is missing." },
  replace: {
    title: 'Replace it',
    subtitle:
      'The store picks something like it, and you never pay more. Prescription items are refunded instead.',
  },
  cancel: { title: 'Cancel the order', subtitle: "You pay nothing for that store's order." },
};

/** One choice for the whole cart, which is kept for the next one. */
export function IfMissingRow() {
  const chosen = useCart((cart) => cart.ifMissing);
  const [isOpen, setOpen] = useState(false);

  function choose(ifMissing: IfMissing) {
    setOpen(false);
    editCartOrExplain((cart) => ({ ...cart, ifMissing }));
  }

  return (
    <>
      <Pressable
        className="min-h-11 flex-row items-center gap-2 px-4"
        onPress={() => setOpen(true)}
      >
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
          <Text color="muted" className="max-w-full">
            {TITLE}
          </Text>
          <Text weight="medium" className="max-w-full">
            {CHOICES[chosen].title}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={16} color="muted" />
      </Pressable>
      <Sheet visible={isOpen} title={TITLE} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={TITLE}>
          <Divided>
            {IF_MISSING.map((choice) => (
              <Radio
                key={choice}
                {...CHOICES[choice]}
                checked={choice === chosen}
                onChange={() => choose(choice)}
              />
            ))}
          </Divided>
        </View>
        <Text variant="secondary">We keep your choice for your next orders.</Text>
      </Sheet>
    </>
  );
}
