import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { PROVIDER_NAMES } from '@/components/sign-in/providers';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { showPhone } from '@/lib/phone';
import { useMe } from '@/services/account';

export function UserCard() {
  const { name, phone, authProvider } = useMe();
  return (
    <Card className="flex-row flex-wrap items-center gap-3">
      <Avatar name={name} size={52} />
      <View className="shrink grow basis-[6rem]">
        <Text variant="heading">{name}</Text>
        <Text variant="secondary" numeric>
          {showPhone(phone)}
        </Text>
        <Text variant="secondary">{`Signed in with ${PROVIDER_NAMES[authProvider]}`}</Text>
      </View>
      <Button
        variant="wash"
        size="small"
        icon={Pencil}
        label="Edit"
        aria-label="Edit profile"
        onPress={() => router.push('/profile/details')}
      />
    </Card>
  );
}
