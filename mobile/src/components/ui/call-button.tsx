import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { showToast } from '@/stores/toasts';
import { Button, type ButtonProps } from './button';

/** OpenStreetMap lists several numbers with semicolons between them. */
const call = (phone: string) =>
  void Linking.openURL(`tel:${phone.replace(/;.*|[^\d+]/g, '')}`).catch(() =>
    showToast("This device can't make calls"),
  );

export function CallButton({ phone, ...look }: { phone: string } & ButtonProps) {
  return <Button size="small" icon={Phone} onPress={() => call(phone)} {...look} />;
}
