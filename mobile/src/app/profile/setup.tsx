import { router } from 'expo-router';
import { View } from 'react-native';
import { DeleteAccount } from '@/components/account/delete-account';
import { ProfileForm } from '@/components/account/profile-form';
import { ANCHOR_TO_TABS } from '@/components/session/page-stack';
import { Button } from '@/components/ui/button';
import { openLink } from '@/lib/open-link';
import { useConfig } from '@/services/config';
import { signOut } from '@/services/sign-out';

/** Outside the signed-in layout, which sends everyone without a name and a phone number here. */
export default function ProfileSetupScreen() {
  const { privacyUrl } = useConfig();
  return (
    <ProfileForm
      title="Profile setup"
      intro="Welcome. Tell us who the orders are for, and then where to bring them."
      back={false}
      onSaved={() => router.replace('/addresses', ANCHOR_TO_TABS)}
    >
      <View>
        {privacyUrl ? (
          <Button
            role="link"
            variant="text"
            label="Privacy policy"
            onPress={() => openLink(privacyUrl)}
          />
        ) : null}
        <Button variant="text" label="Use another account" onPress={signOut} />
        <DeleteAccount />
      </View>
    </ProfileForm>
  );
}
