import { router } from 'expo-router';
import { ProfileForm } from '@/components/account/profile-form';
import { ANCHOR_TO_TABS } from '@/components/session/page-stack';
import { Button } from '@/components/ui/button';
import { signOut } from '@/services/sign-out';

/** Outside the signed-in layout, which sends everyone without a name and a phone number here. */
export default function ProfileSetupScreen() {
  return (
    <ProfileForm
      title="Profile setup"
      intro="Welcome. Tell us who the orders are for, and then where to bring them."
      back={false}
      onSaved={() => router.replace('/addresses', ANCHOR_TO_TABS)}
    >
      <Button variant="text" label="Use another account" onPress={signOut} />
    </ProfileForm>
  );
}
