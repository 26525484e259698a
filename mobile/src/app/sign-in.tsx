import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { AfterAccount } from '@/components/session/after-account';
import { OVER_THE_TABS } from '@/components/session/page-stack';
import { SignInPage } from '@/components/sign-in/sign-in-page';
import { useServerOrigin } from '@/stores/server';
import { useSignedIn } from '@/stores/session';
import { forgetWantedPage, wantedPage } from '@/stores/wanted-page';

function ToWantedPage() {
  const [href] = useState(wantedPage);
  useEffect(forgetWantedPage, []);
  return <Redirect href={href} {...OVER_THE_TABS} />;
}

export default function SignInScreen() {
  const hasServer = useServerOrigin() !== '';
  if (useSignedIn()) {
    return (
      <AfterAccount>
        <ToWantedPage />
      </AfterAccount>
    );
  }
  return hasServer ? <SignInPage /> : <Redirect href="/server" />;
}
