import { showToast } from '@/components/shell/toast';
import { removeLines, restoreGroups } from '@/lib/cart/edits';
import { type CartGroup, linesOf } from '@/lib/cart/model';
import { haptics } from '@/lib/haptics';
import { editCartOrExplain } from './edit-or-explain';

/** Takes whole stores out of the cart at one tap, so it offers the way back. */
export function removeGroups(groups: readonly CartGroup[], message: string) {
  const ids = linesOf({ groups }).map((line) => line.product.id);
  if (!editCartOrExplain((cart) => removeLines(cart, ids))) return;
  haptics.warning();
  const undo = () => editCartOrExplain((cart) => restoreGroups(cart, groups));
  showToast(message, { action: { label: 'Undo', onPress: undo } });
}
