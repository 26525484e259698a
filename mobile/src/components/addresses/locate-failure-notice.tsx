import LocateOff from 'lucide-react-native/icons/locate-off';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { LocateFailure } from '@/services/location/locate';
import { locationPermission } from '@/services/location/permission';

const { openSettings } = locationPermission;

const WORDS: Record<LocateFailure, { title: string; message: string }> = {
  denied: { title: "Location wasn't allowed", message: 'Enter a postal code instead.' },
  blocked: {
    title: 'Location is blocked for this app',
    message: `Allow it in ${openSettings ? 'Settings' : "your browser's site settings"}, or enter a postal code.`,
  },
  off: { title: 'Location is switched off', message: 'Switch it on, or enter a postal code.' },
  silent: { title: "We couldn't find you", message: 'Try again, or enter a postal code.' },
};

export function LocateFailureNotice({ failure }: { failure: LocateFailure }) {
  const offersSettings = failure === 'blocked' && openSettings;
  return (
    <Notice
      tone="warning"
      icon={LocateOff}
      {...WORDS[failure]}
      action={
        offersSettings && (
          <Button variant="text" size="small" label="Settings" onPress={openSettings} />
        )
      }
    />
  );
}
