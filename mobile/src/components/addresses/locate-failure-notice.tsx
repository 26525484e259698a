import LocateOff from 'lucide-react-native/icons/locate-off';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { LocateFailure } from '@/services/location/locate';
import { locationPermission } from '@/services/location/permission';

const { openSettings } = locationPermission;

const WORDS: Record<LocateFailure, { title: string; message: string }> = {
  denied: { title: "Location wasn't allowed", message: 'Type where you are instead.' },
  blocked: {
    title: 'Location is blocked for this app',
    message: `Allow it in ${openSettings ? 'Settings' : "your browser's site settings"}, or type where you are.`,
  },
  off: { title: 'Location is switched off', message: 'Switch it on, or type where you are.' },
  silent: { title: "We couldn't find you", message: 'Try again, or type where you are.' },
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
