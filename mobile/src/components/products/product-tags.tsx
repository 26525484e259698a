import type { Product } from '@home-delivery/core';
import { Tag } from '@/components/ui/tag';
import { useConfig } from '@/services/config';

export function ProductTags({
  product,
}: {
  product: Pick<Product, 'prescriptionRequired' | 'ageRestricted'>;
}) {
  const { minimumAge } = useConfig();
  return (
    <>
      {product.prescriptionRequired && <Tag tone="info" label="Prescription" />}
      {product.ageRestricted && <Tag tone="age" label={`${minimumAge}+`} />}
    </>
  );
}
