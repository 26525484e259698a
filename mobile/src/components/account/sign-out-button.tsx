import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { plural } from '@/lib/plural';
import { signOut } from '@/services/sign-out';
import { useCartSummary } from '@/stores/cart';

/** Asks first only when there is a cart to lose. */
export function SignOutButton() {
  const { count } = useCartSummary();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        className="mt-2"
        icon={LogOut}
        label="Sign out"
        onPress={count > 0 ? () => setAsking(true) : signOut}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Sign out?"
        message={`Your cart has ${plural(count, 'item')}. Signing out empties it.`}
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
