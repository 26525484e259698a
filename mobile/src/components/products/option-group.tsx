import { pickedIn, type ProductOption } from '@home-delivery/core';
import { View } from 'react-native';
import { Divider } from '@/components/ui/divider';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Checkbox, Radio } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { limitsText, toggleChoice } from '@/lib/cart/choosing';

interface OptionGroupProps {
  option: ProductOption;
  /** Of all the product's options. */
  choiceIds: readonly string[];
  onChange: (choiceIds: readonly string[]) => void;
}

export function OptionGroup({ option, choiceIds, onChange }: OptionGroupProps) {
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
          <Text variant="row" heading={3}>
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
        {choices.map((choice) => {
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
