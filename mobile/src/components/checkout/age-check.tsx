import { hasDelivery } from '@home-delivery/core';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Checkbox } from '@/components/ui/toggles';
import { useConfig } from '@/hooks/use-config';
import { useMe } from '@/hooks/use-me';
import { type CartGroup, linesOf } from '@/lib/cart/model';
import { plural } from '@/lib/plural';
import { editCart, useCart } from '@/stores/cart';

interface AgeCheckProps {
  /** The stores that have an age-restricted line. */
  groups: CartGroup[];
  refused: boolean;
  onAddBirthDate: () => void;
}

export function AgeCheck({ groups, refused, onAddBirthDate }: AgeCheckProps) {
  const { minimumAge } = useConfig();
  const { dateOfBirth } = useMe();
  const confirmed = useCart((cart) => cart.ageConfirmed);
  const products = linesOf({ groups })
    .map((line) => line.product)
    .filter((product) => product.ageRestricted);
  const items = products.length > 1 ? plural(products.length, 'item') : (products[0]?.name ?? '');

  if (refused || dateOfBirth === null) {
    return (
      <Notice
        tone={dateOfBirth === null ? 'warning' : 'danger'}
        title="You must be of legal age to order alcohol"
        message={`You need to be ${minimumAge} or older for ${items}.`}
        className="my-4"
      >
        {dateOfBirth === null && (
          <Button
            variant="outlined"
            size="small"
            label="Enter your date of birth"
            onPress={onAddBirthDate}
          />
        )}
      </Notice>
    );
  }
  return (
    <Checkbox
      className="py-3"
      title={`I'm ${minimumAge} or older`}
      subtitle={`For ${items}. The ${hasDelivery(groups) ? 'agent' : 'store'} will check ID.`}
      checked={confirmed}
      onChange={(ageConfirmed) => editCart((cart) => ({ ...cart, ageConfirmed }))}
    />
  );
}
