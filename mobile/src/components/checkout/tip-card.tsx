import { isDelivery, TIP_PERCENTS } from '@home-delivery/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { TipChoice } from '@/lib/cart/model';
import { editCart, useCart } from '@/stores/cart';
import type { Checkout } from './use-checkout';

const chooseTip = (tip: TipChoice) => editCart((cart) => ({ ...cart, tip }));

export function TipCard({ checkout: { groups, tipError, maxTipMinor } }: { checkout: Checkout }) {
  const tip = useCart((cart) => cart.tip);
  const { money } = useFormat();
  const [wantsKeyboard, setWantsKeyboard] = useState(false);
  const deliveries = groups.filter((group) => isDelivery(group.fulfilment)).length;
  const errors = {
    unreadable: `Enter an amount, such as ${money(Math.floor(maxTipMinor / 5))}, or a whole percentage`,
    too_high: `Enter ${money(maxTipMinor)} or less`,
  };

  function chooseCustom() {
    setWantsKeyboard(true);
    if ('percent' in tip) chooseTip({ typed: '' });
  }

  return (
    <Card className="gap-1 pb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="item" heading={2}>
          {deliveries > 1 ? 'Tip your agents' : 'Tip your agent'}
        </Text>
        <Text variant="secondary">
          {deliveries < groups.length ? 'On delivered items only' : 'Optional'}
        </Text>
      </View>
      <View role="radiogroup" aria-label="Tip" className="flex-row flex-wrap gap-x-1.5">
        {[0, ...TIP_PERCENTS].map((percent) => (
          <Chip
            key={percent}
            role="radio"
            className="grow"
            label={percent === 0 ? 'None' : `${percent}%`}
            selected={'percent' in tip && tip.percent === percent}
            onPress={() => chooseTip({ percent })}
          />
        ))}
        <Chip
          role="radio"
          className="grow"
          label="Custom"
          selected={'typed' in tip}
          onPress={chooseCustom}
        />
      </View>
      {'typed' in tip && (
        <Field
          label="Tip amount"
          inputMode="decimal"
          enterKeyHint="done"
          autoFocus={wantsKeyboard}
          maxLength={24}
          value={tip.typed}
          onChangeText={(typed) => chooseTip({ typed })}
          hint={`Up to ${money(maxTipMinor)}`}
          error={tipError && errors[tipError]}
        />
      )}
    </Card>
  );
}
