import { ALLERGENS, DIETS } from '@home-delivery/core';
import { useMutation } from '@tanstack/react-query';
import Leaf from 'lucide-react-native/icons/leaf';
import { useState } from 'react';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ALLERGEN_LABELS, DIET_LABELS } from '@/lib/food-labels';
import { updateMe, useMe } from '@/services/account';
import { errorMessage } from '@/services/api';
import { showToast } from '@/stores/toasts';

interface ChoicesProps<Value extends string> {
  title: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  saved: Value[];
  save: (chosen: Value[]) => Promise<unknown>;
}

/** Each tap is saved, so that closing the sheet can't lose an allergy. */
function Choices<Value extends string>({
  title,
  values,
  labels,
  saved,
  save,
}: ChoicesProps<Value>) {
  const saving = useMutation({
    scope: { id: 'diets' },
    mutationFn: save,
    // The sheet may be closed by then.
    onError: () => showToast(`${title}: your change was not saved`),
  });
  const chosen = saving.isPending ? saving.variables : saved;
  const toggle = (value: Value) =>
    saving.mutate(values.filter((each) => chosen.includes(each) !== (each === value)));

  return (
    <>
      <ChipGroup title={title}>
        {values.map((value) => (
          <Chip
            key={value}
            label={labels[value]}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </ChipGroup>
      {saving.error && (
        <Notice tone="danger" title="Not saved" message={errorMessage(saving.error)} />
      )}
    </>
  );
}

export function DietRow() {
  const { diets = [], avoidAllergens = [] } = useMe();
  const [isOpen, setOpen] = useState(false);
  const count = diets.length + avoidAllergens.length;

  return (
    <>
      <ListRow
        icon={Leaf}
        title="Diets and allergens"
        value={count > 0 ? `${count} chosen` : 'None'}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Diets and allergens" onClose={() => setOpen(false)}>
        <Text variant="secondary">Only you see these. Stores and agents never do.</Text>
        <Choices
          title="Diets"
          values={DIETS}
          labels={DIET_LABELS}
          saved={diets}
          save={(chosen) => updateMe({ diets: chosen })}
        />
        <Choices
          title="Allergens to avoid"
          values={ALLERGENS}
          labels={ALLERGEN_LABELS}
          saved={avoidAllergens}
          save={(chosen) => updateMe({ avoidAllergens: chosen })}
        />
        <Notice
          title="We can only warn you of what a store declares"
          message="A product without a warning may still contain an allergen. Check its label, or ask the store."
        />
      </Sheet>
    </>
  );
}
