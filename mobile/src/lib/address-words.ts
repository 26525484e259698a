import type { AddressCopy, AddressFormat } from '@home-delivery/core';

/** "48 Alder Street, Apt 3B" */
export const streetAndUnit = ({ line, unit }: Pick<AddressCopy, 'line' | 'unit'>) =>
  unit ? `${line}, ${unit}` : line;

/** "00100 Helsinki" or "Larkfield 97205", as the country writes it. */
export const townOf = (address: Pick<AddressCopy, 'postalCode' | 'city'>, format: AddressFormat) =>
  format.fields
    .flatMap((name) => (name === 'postalCode' || name === 'city' ? address[name] : []))
    .join(' ')
    .trim();

/** "For Aino Virtanen", or null when the customer takes the delivery. */
export const recipientWords = ({ recipient }: Pick<AddressCopy, 'recipient'>) =>
  recipient && `For ${recipient.name}`;
