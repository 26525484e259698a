import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from '@/components/ui/button';
import { openLink } from '@/lib/open-link';
import { useConfig } from '@/services/config';

/** Opens the operator's own help, where there is any. */
export function SupportButton() {
  const { supportUrl } = useConfig();
  if (!supportUrl) return null;
  return (
    <Button
      variant="outlined"
      size="small"
      icon={LifeBuoy}
      label="Contact support"
      onPress={() => openLink(supportUrl)}
    />
  );
}
