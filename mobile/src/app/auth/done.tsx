import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { BarePage } from '@/components/session/bare-page';
import { goBack } from '@/components/shell/go-back';
import { Text } from '@/components/ui/text';
import { authBrowser } from '@/lib/auth-browser';
import { finishSignIn } from '@/services/sign-in';

/** Where the provider's pages lead back to: in a popup, in this tab, or by Android's link. */
export default function SignInReturnScreen() {
  const [answer] = useState(useLocalSearchParams<Record<string, string>>());

  useEffect(() => {
    if (!authBrowser.handOverToOpener()) void finishSignIn(answer).then(() => goBack('/sign-in'));
  }, [answer]);

  return (
    <BarePage>
      <Text role="status" color="muted" className="my-auto text-center">
        Signing in…
      </Text>
    </BarePage>
  );
}
