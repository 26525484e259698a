import { type Address, findSameAddress, type Point } from '@home-delivery/core';
import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { useConfig } from '@/services/config';
import type { AddressFormApi } from './values';

interface LineFieldProps {
  form: AddressFormApi;
  pin: Point | null;
  /** The customer's other addresses. */
  others: Address[];
}

export function LineField({ form: { control }, pin, others }: LineFieldProps) {
  const { country } = useConfig();
  const [line, postalCode] = useWatch({ control, name: ['line', 'postalCode'] });
  const same = findSameAddress(others, { line, postalCode }, pin, country);

  return (
    <>
      <FormField
        control={control}
        name="line"
        label="Street and number"
        placeholder="With the apartment or floor"
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {same && <Notice tone="warning" title={`You have already saved this as ${same.label}`} />}
    </>
  );
}
