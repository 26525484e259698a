import { AboutRows } from '@/components/account/about-rows';
import { AccountRows } from '@/components/account/account-rows';
import { DeleteAccount } from '@/components/account/delete-account';
import { PrivacyRows } from '@/components/account/privacy-rows';
import { SignOutButton } from '@/components/account/sign-out-button';
import { UserCard } from '@/components/account/user-card';
import { OperatorNotice } from '@/components/shell/operator-notice';
import { TabPage } from '@/components/shell/tab-page';
import { FadeUp } from '@/components/ui/fade-up';
import { useConfig } from '@/services/config';

const BLOCKS = [UserCard, AccountRows, PrivacyRows, AboutRows];

export default function ProfileScreen() {
  return (
    <TabPage title="Profile">
      {BLOCKS.map((Block, index) => (
        <FadeUp key={index} index={index}>
          <Block />
        </FadeUp>
      ))}
      <SignOutButton />
      <DeleteAccount />
      <OperatorNotice notice={useConfig().notice} />
    </TabPage>
  );
}
