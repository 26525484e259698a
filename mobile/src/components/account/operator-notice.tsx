import type { Config } from '@home-delivery/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { openLink } from '@/lib/open-link';
import { serverUrl } from '@/services/api';

/** What the server wants every customer to know. The demo uses it to say that it is one. */
export function OperatorNotice({ notice }: { notice?: Config['notice'] }) {
  if (!notice) return null;
  return (
    <Notice tone="neutral" title={notice.text}>
      <Button
        role="link"
        variant="text"
        size="small"
        className="-my-2"
        icon={ExternalLink}
        label={notice.linkLabel}
        onPress={() => openLink(serverUrl(notice.url))}
      />
    </Notice>
  );
}
