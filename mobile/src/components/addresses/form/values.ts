import {
  type Address,
  type AddressFormat,
  type AddressInput,
  addressInputFor,
  type AddressText,
} from '@home-delivery/core';
import { INVALID_PHONE, toE164 } from '@home-delivery/core/phone';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { USUAL_LABELS } from '../labels';

export const addressFormSchema = (format: AddressFormat, country: string) =>
  addressInputFor(format).refine(
    ({ recipient }) => !recipient || toE164(recipient.phone, country),
    {
      path: ['recipient', 'phone'],
      error: INVALID_PHONE,
    },
  );

export type AddressValues = z.input<ReturnType<typeof addressFormSchema>>;
export type AddressFormApi = UseFormReturn<AddressValues, unknown, AddressInput>;

/** A new address has no pin yet, and the first usual label that isn't taken. */
export function blankValues(saved: Address[]) {
  const free = USUAL_LABELS.find((usual) => !saved.some(({ label }) => label === usual.label));
  const blank = { line: '', unit: '', postalCode: '', city: '', notes: '', recipient: null };
  return { label: free?.label ?? '', ...blank };
}

export function textOf(form: AddressFormApi): AddressText {
  const { line, postalCode, city } = form.getValues();
  return { line: line.trim(), postalCode: postalCode.trim(), city: city.trim() };
}

/** Sets a value as if it had been typed: the form has changed, and a shown error is checked again. */
export function fill<Name extends keyof AddressValues>(
  form: AddressFormApi,
  name: Name,
  value: Exclude<AddressValues[Name], undefined>,
) {
  form.setValue<keyof AddressValues>(name, value, {
    shouldDirty: true,
    shouldValidate: form.getFieldState(name).invalid,
  });
}

const TEXT_FIELDS = ['line', 'unit', 'postalCode', 'city'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

/**
 * Remembers where each field's text came from, which decides what may replace it. `typed` text
 * never changes unasked. `kept` text, from a saved address or a suggestion, stays until the
 * customer is clearly elsewhere. The rest follows the pin.
 */
export function trackTexts(form: AddressFormApi, isSaved: boolean) {
  const origins = new Map<TextField, 'typed' | 'kept'>(
    isSaved ? TEXT_FIELDS.map((name) => [name, 'kept']) : [],
  );
  const valueOf = (name: TextField) => form.getValues(name)?.trim() ?? '';

  return {
    /** The field's text if the customer typed it, and otherwise nothing. */
    typed: (name: TextField) => (origins.get(name) === 'typed' ? valueOf(name) : ''),
    noteTyped: (name: TextField) => void origins.set(name, 'typed'),
    /** Sets a tidier form of what the customer typed. */
    retype(name: TextField, value: string) {
      fill(form, name, value);
      origins.set(name, 'typed');
    },
    keep(name: TextField, value: string) {
      fill(form, name, value);
      origins.set(name, 'kept');
    },
    /** Lets these fields follow the pin again, unless they were typed. */
    release(names: readonly TextField[] = TEXT_FIELDS) {
      for (const name of names) if (origins.get(name) === 'kept') origins.delete(name);
    },
    /** Lets these fields follow the pin again, whatever they hold. */
    giveUp: (names: TextField[]) => names.forEach((name) => origins.delete(name)),
    /** Fills a field that is blank or follows the pin, and says whether it did. */
    offer(name: TextField, value: string) {
      if (origins.has(name) && valueOf(name) !== '') return false;
      origins.delete(name);
      fill(form, name, value);
      return true;
    },
  };
}
