import type { CheckoutProblem } from '@home-delivery/core';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { type CartGroup, linesOf } from '@/lib/cart/model';
import type { OnRemedy } from '@/lib/checkout/obstacles';
import { AgeCheck } from './age-check';
import { PrescriptionRow } from './prescription-row';

interface RequirementsCardProps {
  groups: CartGroup[];
  problems: CheckoutProblem[];
  onRemedy: OnRemedy;
}

/** Prescription photos and the age check, for a cart that needs them. */
export function RequirementsCard({ groups, problems, onRemedy }: RequirementsCardProps) {
  // A product's lines share their photos, so one stands for them all.
  const oneEach = new Map(linesOf({ groups }).map((line) => [line.product.id, line]));
  const prescribed = [...oneEach.values()].filter(({ product }) => product.prescriptionRequired);
  const restricted = groups.filter(({ lines }) => lines.some((line) => line.product.ageRestricted));
  if (prescribed.length === 0 && restricted.length === 0) return null;

  return (
    <Card padding="rows">
      <Divided>
        {prescribed.map((line) => (
          <PrescriptionRow
            key={line.product.id}
            line={line}
            onAdd={() => onRemedy({ to: 'add_photo', productId: line.product.id })}
          />
        ))}
        {restricted.length > 0 && (
          <AgeCheck
            groups={restricted}
            refusals={problems.filter(({ code }) => code === 'under_age')}
            onEditBirthDate={() => onRemedy({ to: 'add_birth_date' })}
          />
        )}
      </Divided>
    </Card>
  );
}
