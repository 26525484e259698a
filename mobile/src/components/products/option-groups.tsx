import { MAX_CHOICES, pickedIn, type ProductOption, sum } from '@home-delivery/core';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui/divider';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Checkbox, Radio } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { limitsText, toggleChoice } from '@/lib/cart/choosing';

/** Enough to fill the sheet. The rest are drawn a moment later, so that a long menu opens at once. */
const FIRST_CHOICES = 8;

interface Choosing {
  /** Of all the product's options. */
  choiceIds: readonly string[];
  onChange: (choiceIds: readonly string[]) => void;
}

export function OptionGroups({ options, ...choosing }: Choosing & { options: ProductOption[] }) {
  const drawn = useDeferredValue(MAX_CHOICES, FIRST_CHOICES);
  return options.map((option, index) => {
    const room = drawn - sum(options.slice(0, index).map(({ choices }) => choices.length));
    return (
      room > 0 && (
        <OptionGroup
          key={option.id}
          option={option}
          drawn={Math.min(room, option.choices.length)}
          {...choosing}
        />
      )
    );
  });
}

function OptionGroup({
  option,
  drawn,
  choiceIds,
  onChange,
}: Choosing & { option: ProductOption; drawn: number }) {
  const { name, min, max, choices } = option;
  const { money } = useFormat();
  const count = pickedIn(option, choiceIds).length;
  const isOneOf = min === 1 && max === 1;
  const isFull = max > 1 && count >= max;
  const Toggle = isOneOf ? Radio : Checkbox;

  return (
    <View>
      <Divider className="mb-3" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text variant="heading" heading={3}>
            {name}
          </Text>
          <Text variant="secondary">{limitsText(option)}</Text>
        </View>
        <Tag
          label={min > 0 ? 'Required' : 'Optional'}
          tone={min === 0 ? 'neutral' : count < min ? 'warning' : 'success'}
        />
      </View>
      <View role={isOneOf ? 'radiogroup' : 'group'} aria-label={name}>
        {choices.slice(0, drawn).map((choice) => {
          const checked = choiceIds.includes(choice.id);
          const price = choice.priceMinor > 0 ? `+${money(choice.priceMinor)}` : undefined;
          return (
            <Toggle
              key={choice.id}
              title={choice.name}
              value={choice.inStock ? price : 'Sold out'}
              checked={checked}
              disabled={!choice.inStock || (isFull && !checked)}
              onChange={(isWanted) => onChange(toggleChoice(choiceIds, option, choice, isWanted))}
            />
          );
        })}
      </View>
    </View>
  );
}
