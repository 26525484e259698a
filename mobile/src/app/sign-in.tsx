import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { ANCHOR_TO_TABS } from '@/components/session/page-stack';
import { WaitForAccount } from '@/components/session/signed-in';
import { SignInPage } from '@/components/sign-in/sign-in-page';
import { useServerOrigin } from '@/stores/server';
import { useSignedIn } from '@/stores/session';
import { forgetWantedPage, wantedPage } from '@/stores/wanted-page';

function ToWantedPage() {
  const [href] = useState(wantedPage);
  useEffect(forgetWantedPage, []);
  return <Redirect href={href} {...ANCHOR_TO_TABS} />;
}

export default function SignInScreen() {
  const hasServer = useServerOrigin() !== '';
  if (useSignedIn()) {
    return (
      <WaitForAccount>
        <ToWantedPage />
      </WaitForAccount>
    );
  }
  return hasServer ? <SignInPage /> : <Redirect href="/server" />;
}
