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
  const [isFinished, setFinished] = useState(false);

  useEffect(() => {
    if (!authBrowser.handOverToOpener()) void finishSignIn(answer).then(() => setFinished(true));
  }, [answer]);
  // By an effect, since signing in replaces a browser's router, and this page with it.
  useEffect(() => {
    if (isFinished) goBack('/sign-in');
  }, [isFinished]);

  return (
    <BarePage>
      <Text role="status" color="muted" className="my-auto text-center">
        Signing in…
      </Text>
    </BarePage>
  );
}
