import { type Order, promiseOf } from '@home-delivery/core';
import { setStringAsync } from 'expo-clipboard';
import ShareIcon from 'lucide-react-native/icons/share';
import { Share } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { itemsText } from '@/lib/orders/order-words';
import { showToast } from '@/stores/toasts';
import { useCramped } from '@/theme/use-cramped';
import { useNarrow } from '@/theme/use-narrow';
import { openStreetMapLink } from '../open-in-maps';
import { paymentText } from '../pass-words';
import { useWhereText } from './use-where-text';

/** Dates are written out, since the message may be read on another day. */
function passText(order: Order, code: string, where: string, format: Format) {
  const { name, phone, timeZone } = order.store;
  const when = (at: number) => `${format.date(at, timeZone)}, ${format.time(at, timeZone)}`;
  const { dueAt, closesAt } = promiseOf(order);
  return [
    `Please collect my order from ${name}.`,
    `Pickup code: ${code}`,
    `Order ${order.number}: ${itemsText(order)}, ${paymentText(order, format)}`,
    `Ready: ${when(dueAt)}`,
    closesAt && `Store closes: ${when(closesAt)}`,
    `Where: ${where}`,
    `Map: ${openStreetMapLink(order.store)}`,
    phone && `Phone: ${phone}`,
  ]
    .filter(Boolean)
    .join('\n');
}

async function shareOrCopy(message: string) {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser rejects when its share sheet is dismissed, and also when it has none.
    if (error instanceof Error && error.name === 'AbortError') return;
    const isCopied = await setStringAsync(message);
    showToast(isCopied ? 'Pass copied. Paste it into a message.' : "The pass couldn't be shared");
  }
}

export function SharePass({ order, code }: { order: Order; code: string }) {
  const format = useFormat();
  const where = useWhereText(order.store);
  const isCramped = useCramped();
  const isNarrow = useNarrow();
  const share = {
    variant: 'wash',
    icon: ShareIcon,
    label: 'Share pass',
    onPress: () => void shareOrCopy(passText(order, code, where, format)),
  } as const;
  return isNarrow || isCramped ? <IconButton {...share} /> : <Button size="small" {...share} />;
}
