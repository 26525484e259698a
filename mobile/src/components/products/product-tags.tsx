import type { Category, Product } from '@home-delivery/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Tag } from '@/components/ui/tag';
import { allergensText, avoidedIn } from '@/lib/food-labels';
import { useMe } from '@/services/account';
import { useConfig } from '@/services/config';

interface ProductTagsProps {
  product: Pick<Product, 'prescriptionRequired' | 'ageRestricted' | 'allergens'>;
  /** Of its store. Give it where a product can be added without opening its sheet. */
  category?: Category;
}

/** For a customer who avoids allergens. Without "not declared", silence would read as safe. */
export function AllergenTag({ product, category }: ProductTagsProps) {
  const me = useMe();
  const avoided = avoidedIn(product, me);
  if (avoided.length > 0)
    return <Tag tone="danger" icon={TriangleAlert} label={`Contains ${allergensText(avoided)}`} />;
  const isUnknown = product.allergens === null && category !== undefined && category !== 'medicine';
  return isUnknown && me.avoidAllergens?.length ? <Tag label="Allergens not declared" /> : null;
}

export function ProductTags({ product, category }: ProductTagsProps) {
  const { minimumAge } = useConfig();
  return (
    <>
      {product.prescriptionRequired && <Tag tone="info" label="Prescription" />}
      {product.ageRestricted && <Tag tone="age" label={`${minimumAge}+`} />}
      <AllergenTag product={product} category={category} />
    </>
  );
}
