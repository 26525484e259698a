import type { Address } from '@home-delivery/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Pressable } from '@/components/ui/pressable';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { RadioMark } from '@/components/ui/toggles';
import { recipientWords, streetAndUnit, townOf } from '@/lib/address-words';
import { useConfig } from '@/services/config';
import { coverageQuery } from '@/services/places';
import { deliveryWords } from './coverage';
import { iconOfLabel } from './labels';
import { useDeleteAddress } from './use-address-actions';

interface AddressCardProps {
  address: Address;
  isDefault: boolean;
  isReadOnly: boolean;
  onMakeDefault: () => void;
}

export function AddressCard({ address, isDefault, isReadOnly, onMakeDefault }: AddressCardProps) {
  const { id, label, notes } = address;
  const { addressFormat } = useConfig();
  const recipient = recipientWords(address);
  const { data: coverage } = useQuery(coverageQuery(address));
  const { mutate: remove } = useDeleteAddress();

  const card = (
    <Card padding="none" selected={isDefault}>
      <View className="flex-row gap-3 pb-3 pl-4 pt-4">
        <IconTile icon={iconOfLabel(label)} tone={isDefault ? 'brand' : 'neutral'} size={44} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="row" className="shrink">
              {label}
            </Text>
            {isDefault && <Tag tone="brand" label="Default" />}
          </View>
          <Text>{streetAndUnit(address)}</Text>
          <Text variant="secondary">{townOf(address, addressFormat)}</Text>
          {recipient ? <Text variant="secondary">{recipient}</Text> : null}
          {notes ? <Text variant="secondary">{`“${notes}”`}</Text> : null}
        </View>
        <Pressable
          role="radio"
          aria-label={`${label} as default`}
          aria-checked={isDefault}
          disabled={isReadOnly}
          className="-ml-2 -mt-2.5 mr-1.5 h-11 w-11 items-center justify-center rounded-full"
          onPress={onMakeDefault}
        >
          <RadioMark checked={isDefault} />
        </Pressable>
      </View>
      <View className="mx-4 flex-row items-center gap-1.5 border-t border-outline">
        {coverage && <Icon icon={Store} size={14} color="muted" />}
        <Text variant="secondary" className="flex-1">
          {coverage ? deliveryWords(coverage) : ''}
        </Text>
        <Button
          variant="text"
          size="small"
          icon={Pencil}
          label="Edit"
          aria-label={`Edit ${label}`}
          onPress={() => router.push(`/addresses/${id}`)}
        />
      </View>
    </Card>
  );

  if (isReadOnly) return card;
  return (
    <SwipeRow
      actions={[{ label: 'Delete', icon: Trash, danger: true, onPress: () => remove(address) }]}
    >
      {card}
    </SwipeRow>
  );
}
