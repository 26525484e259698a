import { useQuery } from '@tanstack/react-query';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { MeContext, meQuery } from '@/services/account';
import { ConfigContext, useConfigQuery } from '@/services/config';
import { signOut } from '@/services/sign-out';
import { useSession, useSignedIn } from '@/stores/session';
import { rememberWantedPage } from '@/stores/wanted-page';
import { BarePage } from './bare-page';

function ToSignIn() {
  const [wanted] = useState(useUnstableGlobalHref());
  useEffect(() => rememberWantedPage(wanted), [wanted]);
  return <Redirect href="/sign-in" />;
}

/** Provides the customer and the region, and says why while it can't. */
function WithAccount({ children }: PropsWithChildren) {
  const me = useQuery(meQuery);
  const config = useConfigQuery();

  if (!me.data || !config.data) {
    const awaited = me.data ? config : me;
    return (
      <BarePage>
        <QueryState<unknown> query={awaited} />
        {awaited.isError && <Button variant="dangerText" label="Sign out" onPress={signOut} />}
      </BarePage>
    );
  }
  return (
    <ConfigContext value={config.data}>
      <MeContext value={me.data}>{children}</MeContext>
    </ConfigContext>
  );
}

/**
 * Holds a launch back until the signed-in navigators can all mount at once. The router misses one
 * that mounts late, and then shows a wrong address and loses a step of the browser's history.
 */
export function WaitForAccount({ children }: PropsWithChildren) {
  const [isOver, setOver] = useState(false);
  const isSignedIn = useSignedIn();
  const me = useQuery({ ...meQuery, enabled: false });
  const config = useConfigQuery();
  if (!isOver && (!isSignedIn || (me.data && config.data))) setOver(true);
  return isOver ? children : <WithAccount />;
}

/** Shows its children to a signed-in customer, and sends anyone else to Sign-in and back. */
export function SignedIn({ children }: PropsWithChildren) {
  const token = useSession((session) => session.token);
  // A suspended tab can resume with another customer's token.
  return token ? <WithAccount key={token}>{children}</WithAccount> : <ToSignIn />;
}
