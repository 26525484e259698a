import { useLocalSearchParams } from 'expo-router';
import { ProfileForm } from '@/components/account/profile-form';
import { goBack } from '@/components/shell/go-back';
import { showToast } from '@/stores/toasts';

export default function ProfileDetailsScreen() {
  const needsAge = useLocalSearchParams().for === 'age';
  const back = needsAge ? '/checkout' : '/profile';

  return (
    <ProfileForm
      title="Your details"
      intro={
        needsAge
          ? 'Enter your date of birth as it is on your ID, and carry on with your order.'
          : undefined
      }
      back={back}
      needsAge={needsAge}
      onSaved={() => {
        showToast('Details saved');
        goBack(back);
      }}
    />
  );
}
