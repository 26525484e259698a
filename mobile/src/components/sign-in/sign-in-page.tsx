import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import { View } from 'react-native';
import { BarePage } from '@/components/session/bare-page';
import { OperatorNotice } from '@/components/shell/operator-notice';
import { useDocumentTitle } from '@/components/shell/use-document-title';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FadeUp } from '@/components/ui/fade-up';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useConfigQuery } from '@/services/config';
import { useSignInProgress } from '@/services/sign-in';
import { chooseServer } from '@/stores/server';
import { useSession } from '@/stores/session';
import { mix } from '@/theme/palette';
import { useColors } from '@/theme/use-colors';
import { ProviderButtons } from './provider-buttons';
import { Welcome } from './welcome';

function Outcome() {
  const failed = useSignInProgress((progress) => progress.failed);
  const ending = useSession((session) => session.lastEnding);
  if (failed) return <Notice tone="danger" title="Sign-in failed, try again" />;
  if (ending === 'deleted') return <Notice tone="success" title="Your account has been deleted" />;
  if (ending === null || ending === 'left') return null;
  return <Notice title="You were signed out" message="Sign in again to carry on." />;
}

export function SignInPage() {
  const { brand, card, page } = useColors();
  const config = useConfigQuery();
  useDocumentTitle('Sign in');

  return (
    <LinearGradient
      colors={[mix(brand, card, 0.15), page]}
      locations={[0, 0.6]}
      style={{ flex: 1 }}
    >
      <BarePage>
        <Welcome />
        <FadeUp index={2}>
          <Card className="gap-3" style={{ borderRadius: 24 }}>
            <Outcome />
            <ProviderButtons config={config} />
          </Card>
        </FadeUp>
        <Text variant="secondary" className="text-center">
          New here? Signing in creates your account.
        </Text>
        {/* Its room is kept, or the buttons would move as it arrives. */}
        <View className="min-h-[3.625rem]">
          <OperatorNotice notice={config.data?.notice} />
        </View>
        {chooseServer && (
          <Button
            variant="text"
            size="small"
            icon={Server}
            label="Server address"
            onPress={() => router.push('/server')}
          />
        )}
      </BarePage>
    </LinearGradient>
  );
}
