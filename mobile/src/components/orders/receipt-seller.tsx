import type { Order } from '@home-delivery/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { saveReceipt } from '@/lib/files';
import { receiptText, sellerText } from './receipt-words';

/** Who sold the goods, and the way to keep the receipt. */
export function ReceiptSeller({ order }: { order: Order }) {
  const format = useFormat();
  const saving = useMutation({
    mutationFn: () => saveReceipt(receiptText(order, format)),
  });

  return (
    <>
      <Text variant="secondary" selectable>
        {sellerText(order)}
      </Text>
      <Button
        variant="outlined"
        icon={Download}
        label="Save receipt"
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      {saving.isError && (
        <Text variant="secondary" color="danger" role="alert">
          The receipt could not be saved. Try again.
        </Text>
      )}
    </>
  );
}
