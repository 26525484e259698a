import { type CheckoutProblem, hasDelivery, underAgeText } from '@home-delivery/core';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Checkbox } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { type CartGroup, linesOf } from '@/lib/cart/model';
import { plural } from '@/lib/plural';
import { useMe } from '@/services/account';
import { useConfig } from '@/services/config';
import { editCart, useCart } from '@/stores/cart';

interface AgeCheckProps {
  /** The stores that have an age-restricted line. */
  groups: CartGroup[];
  /** The lines that the customer is too young for. */
  refusals: CheckoutProblem[];
  onEditBirthDate: () => void;
}

export function AgeCheck({ groups, refusals, onEditBirthDate }: AgeCheckProps) {
  const { minimumAge } = useConfig();
  const { dateOfBirth } = useMe();
  const format = useFormat();
  const confirmed = useCart((cart) => cart.ageConfirmed);
  const products = linesOf({ groups })
    .map((line) => line.product)
    .filter((product) => product.ageRestricted);
  const items = products.length > 1 ? plural(products.length, 'item') : (products[0]?.name ?? '');
  const needed = `You need to be ${minimumAge} or older for ${items}.`;

  if (dateOfBirth === null) {
    return (
      <Notice tone="warning" title={underAgeText(refusals)} message={needed} className="my-4">
        <Button
          variant="outlined"
          size="small"
          label="Enter your date of birth"
          onPress={onEditBirthDate}
        />
      </Notice>
    );
  }
  return (
    <>
      {refusals.length > 0 ? (
        <Notice tone="danger" title={underAgeText(refusals)} message={needed} className="mt-4" />
      ) : (
        <Checkbox
          className="py-3"
          title={`I'm ${minimumAge} or older`}
          subtitle={`For ${items}. The ${hasDelivery(groups) ? 'agent' : 'store'} will check ID.`}
          checked={confirmed}
          onChange={(ageConfirmed) => editCart((cart) => ({ ...cart, ageConfirmed }))}
        />
      )}
      <ListRow
        className="py-3"
        title="Your date of birth"
        subtitle={format.date(dateOfBirth, 'UTC')}
        onPress={onEditBirthDate}
      />
    </>
  );
}
