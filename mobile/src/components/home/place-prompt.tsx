import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { PlaceSheet } from '@/components/addresses/place-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useAddresses } from '@/services/addresses';
import { useShoppingMode } from '@/stores/shopping-mode';

/** Shown until there is a place to shop from. For takeaway, that need not be an address. */
export function PlacePrompt() {
  const [isChoosing, setChoosing] = useState(false);
  const [, setMode] = useShoppingMode();
  return (
    <QueryState query={useAddresses()}>
      {() => (
        <Card selected className="items-center gap-3">
          <IconTile icon={MapPin} size={56} />
          <Text variant="row" className="text-center">
            Add an address to see stores near you.
          </Text>
          <Button
            label="Add an address"
            className="self-stretch"
            onPress={() => router.push('/addresses')}
          />
          <Text variant="secondary" className="text-center">
            Picking it up yourself? Your location or a postal code is enough.
          </Text>
          <Button
            variant="outlined"
            label="Find takeaway nearby"
            className="self-stretch"
            onPress={() => {
              setMode('takeaway');
              setChoosing(true);
            }}
          />
          <PlaceSheet visible={isChoosing} onClose={() => setChoosing(false)} />
        </Card>
      )}
    </QueryState>
  );
}
