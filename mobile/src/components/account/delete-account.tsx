import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { haptics } from '@/lib/haptics';
import { ignore } from '@/lib/ignore';
import { useDeleteAccount } from '@/services/account';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';

export function DeleteAccount() {
  const [isAsking, setAsking] = useState(false);
  const deletion = useDeleteAccount();
  const isOnline = useOnline();

  function close() {
    setAsking(false);
    deletion.reset();
  }

  return (
    <>
      <Button variant="dangerText" label="Delete account" onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Delete your account?"
        message="This can't be undone."
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        busy={deletion.isPending}
        error={deletion.error && errorMessage(deletion.error)}
        disabledReason={isOnline ? null : "You can delete it once you're back online."}
        onConfirm={() => void deletion.mutateAsync().then(haptics.warning, ignore)}
        onClose={close}
      >
        <View>
          <ListRow
            icon={Trash}
            tone="danger"
            title="What goes"
            subtitle="Your profile, addresses, search history, favourites, chats, notifications, prescription photos and the text of your reviews."
          />
          <ListRow
            icon={Archive}
            tone="neutral"
            title="What stays"
            subtitle="Past orders, refunds that are owed and star ratings, without your name."
          />
        </View>
      </ConfirmSheet>
    </>
  );
}
