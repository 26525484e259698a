import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { plural } from '@/lib/plural';
import { signOut } from '@/services/sign-out';
import { useEarlierCharge } from '@/services/payment-outcomes';
import { useCartFrozen, useCartSummary } from '@/stores/cart';

const STILL_PAYING =
  "A payment is still being confirmed, and signing out won't stop it. We'll tell you how it ended when you next sign in.";

/** Asks first only when there is a cart to lose or a payment open. */
export function SignOutButton() {
  const { count } = useCartSummary();
  const isPaying = useCartFrozen();
  const earlierCharge = useEarlierCharge().data;
  const warnings = [
    (isPaying || earlierCharge) && STILL_PAYING,
    count > 0 && `Your cart has ${plural(count, 'item')}. Signing out empties it.`,
  ].filter(Boolean);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        className="mt-2"
        icon={LogOut}
        label="Sign out"
        onPress={warnings.length > 0 ? () => setAsking(true) : signOut}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Sign out?"
        message={warnings.join('\n\n')}
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
