import type { Address, AddressInput, addressInputFor } from '@home-delivery/core';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { USUAL_LABELS } from '../labels';

export type AddressValues = z.input<ReturnType<typeof addressInputFor>>;
export type AddressFormApi = UseFormReturn<AddressValues, unknown, AddressInput>;

/** A new address has no pin yet, and the first usual label that isn't taken. */
export function blankValues(saved: Address[]) {
  const free = USUAL_LABELS.find((usual) => !saved.some(({ label }) => label === usual.label));
  return { label: free?.label ?? '', line: '', postalCode: '', city: '', notes: '' };
}

/** Sets a value as if it had been typed: the form has changed, and a shown error is checked again. */
export function fill<Name extends keyof AddressValues>(
  form: AddressFormApi,
  name: Name,
  value: NonNullable<AddressValues[Name]>,
) {
  form.setValue<keyof AddressValues>(name, value, {
    shouldDirty: true,
    shouldValidate: form.getFieldState(name).invalid,
  });
}
