import { strayDistanceKm } from '@home-delivery/core';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, type TextInputProps, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { useConfig } from '@/services/config';
import { PlaceChoices, usePostalCodeInput } from '../postal-code-input';
import type { PinApi } from './use-pin';
import type { AddressFormApi } from './values';

const TYPING_PAUSE_MS = 400;
/** React Native's types have only Android's name for it. */
const CITY_AUTOFILL = Platform.select({
  web: 'address-level2',
  default: 'postal-address-locality',
}) as TextInputProps['autoComplete'];

/** The postal code and the city as the country has them, with what the code's lookup says. */
export function AreaFields({ form, pinning }: { form: AddressFormApi; pinning: PinApi }) {
  const { control } = form;
  const { pin, lookup } = pinning;
  const format = useFormat();
  const { addressFormat } = useConfig();
  const [code, city] = useWatch({ control, name: ['postalCode', 'city'] });
  // Half a code is not a wrong one, so a miss is reported only once the typing is over.
  const [isTyping, setTyping] = useState(false);
  const [isFinding, setFinding] = useState(false);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function finishTyping(options?: { insist: boolean }) {
    clearTimeout(pause.current);
    setTyping(false);
    return pinning.lookUp(options);
  }
  function find() {
    if (!code.trim()) return void form.trigger('postalCode', { shouldFocus: true });
    setFinding(true);
    void finishTyping({ insist: true }).finally(() => setFinding(false));
  }
  const input = usePostalCodeInput(find, isFinding);

  // A code that the app filled in needs no questions.
  const isTyped = pinning.typed('postalCode') !== '';
  const places = isTyped && lookup?.code === code.trim() ? lookup.places : undefined;
  const strayKm = pin && places ? strayDistanceKm(pin, places) : null;

  const fields = {
    postalCode: (
      <FormField
        {...input}
        key="postalCode"
        control={control}
        name="postalCode"
        label={addressFormat.postalCode === 'optional' ? `${input.label} (optional)` : input.label}
        className="shrink grow basis-[10.5rem]"
        onChangeText={() => {
          pinning.noteTyped('postalCode');
          setTyping(true);
          clearTimeout(pause.current);
          pause.current = setTimeout(() => void pinning.lookUp(), TYPING_PAUSE_MS);
        }}
        onBlur={() => isTyping && void finishTyping()}
      />
    ),
    city: (
      <FormField
        key="city"
        control={control}
        name="city"
        label="City"
        autoComplete={CITY_AUTOFILL}
        textContentType="addressCity"
        className="shrink grow basis-[9rem]"
        onChangeText={() => pinning.noteTyped('city')}
      />
    ),
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {addressFormat.fields.map((name) => name !== 'line' && name !== 'unit' && fields[name])}
      </View>
      {!isTyping && places !== undefined && !places?.length && (
        <Notice
          tone="warning"
          title={places ? "We don't know that postal code" : "We couldn't look that code up"}
          message="You can still use it. Move the map to place the pin."
        />
      )}
      {places && places.length > 1 && (
        <PlaceChoices places={places} chosenCity={city} onChoose={pinning.choosePlace} />
      )}
      {strayKm !== null && (
        <Notice tone="warning" title={`The pin is ${format.distance(strayKm)} from ${code.trim()}`}>
          <View className="-my-2 flex-row flex-wrap gap-x-5 pl-7">
            <Button variant="text" size="small" label="Move the pin there" onPress={find} />
            <Button
              variant="text"
              size="small"
              label="Use the pin's code"
              onPress={pinning.trustPin}
            />
          </View>
        </Notice>
      )}
    </>
  );
}
