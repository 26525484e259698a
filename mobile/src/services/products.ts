import { useQuery } from '@tanstack/react-query';
import { type CartProduct, cartProductSchema } from '@/lib/cart/model';
import { api } from './api';

/** The product as it is today. Until the server answers, and offline, it is the copy that was given. */
export function useFreshProduct(known: CartProduct, enabled: boolean) {
  const { data } = useQuery({
    queryKey: ['product', known],
    async queryFn({ signal }) {
      const { products } = await api.lookUpProducts({ body: { ids: [known.id] } }, { signal });
      const today = products.find(({ storeId }) => storeId === known.storeId);
      return today ? cartProductSchema.parse(today) : { ...known, inStock: false };
    },
    enabled,
    staleTime: 0,
  });
  return data ?? known;
}
