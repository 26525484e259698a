import type { Config, Provider } from '@home-delivery/core';
import * as Apple from 'expo-apple-authentication';
import { ActivityIndicator, Platform, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Pressable } from '@/components/ui/pressable';
import type { QueryLike } from '@/components/ui/query-state';
import { SkeletonBlock, Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { signInWith, useSignInProgress } from '@/services/sign-in';
import { useColors, useScheme } from '@/theme/use-colors';
import { PROVIDER_NAMES, ProviderLogo } from './providers';

/** Apple allows only its own logo. The system's button opens the same browser flow as the others. */
function AppleButton({ disabled }: { disabled: boolean }) {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      testID="apple-button"
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={27}
      style={{ height: 54, opacity: disabled ? 0.5 : 1 }}
      onPress={() => void (disabled || signInWith('apple'))}
    />
  );
}

function ProviderButton({ provider }: { provider: Provider }) {
  const { brand } = useColors();
  const busyWith = useSignInProgress((progress) => progress.busyWith);
  const isBusy = busyWith === provider;
  // A second browser session, while one is open, throws on phones.
  const isOff = !useOnline() || (busyWith !== null && !isBusy);

  if (provider === 'apple' && Platform.OS === 'ios')
    return <AppleButton disabled={isOff || isBusy} />;
  return (
    <Pressable
      className="min-h-[54px] flex-row items-center gap-2 rounded-[27px] border border-outline bg-card py-2 pl-4 pr-3"
      disabled={isOff}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => void signInWith(provider)}
    >
      <View aria-hidden className="w-6 items-center">
        {isBusy ? <ActivityIndicator color={brand} /> : <ProviderLogo provider={provider} />}
      </View>
      <Text variant="row" color={isOff ? 'muted' : 'ink'} className="flex-1 text-center">
        {`Continue with ${PROVIDER_NAMES[provider]}`}
      </Text>
    </Pressable>
  );
}

/** One button for each provider that this server has set up. */
export function ProviderButtons({ config }: { config: QueryLike<Config> }) {
  const providers = config.data?.providers;
  if (providers?.length === 0) {
    return <Notice tone="warning" title="Signing in is not set up on this server yet" />;
  }
  if (providers) return providers.map((name) => <ProviderButton key={name} provider={name} />);
  if (config.error) {
    return (
      <>
        <Notice tone="danger" title={errorMessage(config.error)} />
        <Button
          variant="outlined"
          label="Retry"
          busy={config.isFetching}
          onPress={() => config.refetch()}
        />
      </>
    );
  }
  return (
    <Skeleton>
      {Object.keys(PROVIDER_NAMES).map((name) => (
        <SkeletonBlock key={name} className="h-[54px]" />
      ))}
    </Skeleton>
  );
}
