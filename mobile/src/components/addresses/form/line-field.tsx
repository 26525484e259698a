import { type AddressSuggestion, findSameAddress } from '@home-delivery/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Divided } from '@/components/ui/divider';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useDebounced } from '@/hooks/use-debounced';
import { streetAndUnit, townOf } from '@/lib/address-words';
import { joinFacts } from '@/lib/join-facts';
import { useConfig } from '@/services/config';
import { findSuggestions, suggestionsQuery } from '@/services/places';
import type { AddressEditor } from './use-address-form';

const MIN_LETTERS = 2;

const keyOf = ({ line, lat, lng }: AddressSuggestion) => `${line} ${lat} ${lng}`;
const hasNumber = ({ line }: AddressSuggestion) => /\d/.test(line);

/** The street and number, with addresses suggested under it as it is typed. */
export function LineField({ editor }: { editor: AddressEditor }) {
  const { form, pinning, others, searchFor } = editor;
  const { control } = form;
  const { country, addressFormat } = useConfig();
  const [line, unit = '', postalCode] = useWatch({ control, name: ['line', 'unit', 'postalCode'] });
  const same = findSameAddress(others, { line, unit, postalCode }, pinning.pin, country);

  // Suggestions are for a text that is being typed, and end when anything else places the pin.
  const [typing, setTyping] = useState<{ line: string; pin: typeof pinning.pin } | null>(null);
  const isOpen = typing?.line === line && typing.pin === pinning.pin;
  const settled = useDebounced(isOpen && line.trim().length >= MIN_LETTERS ? line : '');
  const { data = [] } = useQuery({
    ...suggestionsQuery(searchFor(settled)),
    enabled: settled !== '',
    placeholderData: settled ? keepPreviousData : undefined,
  });
  const suggestions = settled ? data : [];
  useAnnouncement(suggestions.length > 0 ? 'Addresses are suggested below' : null);

  /** The row may be one of an earlier text, so it is looked for among this text's own. */
  async function choose(row: AddressSuggestion) {
    const fresh = await findSuggestions(searchFor(line)).catch(() => suggestions);
    const chosen = fresh.find((each) => keyOf(each) === keyOf(row));
    if (!chosen || form.getValues('line') !== line) return;
    pinning.choose(chosen);
    if (hasNumber(chosen)) Keyboard.dismiss();
    else form.setFocus('line');
  }

  /** Enter also means "next field", so it takes only an address that the text spells out. */
  async function moveOn() {
    form.setFocus('unit');
    const intended = await editor.findIntended();
    if (intended?.isCertain && !intended.isPinTrusted) pinning.choose(intended.suggestion);
  }

  return (
    <>
      <FormField
        control={control}
        name="line"
        label="Street and number"
        placeholder="Start typing your address"
        icon={Search}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => {
          pinning.noteTyped('line');
          setTyping({ line: text, pin: pinning.pin });
        }}
        onSubmitEditing={() => void moveOn()}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label="Suggested addresses" className="-mb-2">
          <Divided>
            {suggestions.map((each) => (
              <ListRow
                key={keyOf(each)}
                icon={each.precision === 'door' ? MapPin : Signpost}
                tone={each.precision === 'door' ? 'brand' : 'neutral'}
                title={streetAndUnit(each)}
                subtitle={joinFacts(
                  townOf(each, addressFormat),
                  each.precision === 'street' && hasNumber(each) && 'Number not on our map',
                )}
                onPress={() => void choose(each)}
              />
            ))}
          </Divided>
        </View>
      )}
      {same && <Notice tone="warning" title={`You have already saved this as ${same.label}`} />}
    </>
  );
}
