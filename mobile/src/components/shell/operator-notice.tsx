import type { Config } from '@home-delivery/core';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { openLink } from '@/lib/open-link';
import { serverUrl } from '@/services/api';

/** What the server wants every customer to know. The demo uses it to say that it is one. */
export function OperatorNotice({ notice }: { notice?: Config['notice'] }) {
  if (!notice) return null;
  const link = (
    <Button
      role="link"
      variant="text"
      size="small"
      label={notice.linkLabel}
      onPress={() => openLink(serverUrl(notice.url))}
    />
  );
  return <Notice tone="brand" title={notice.text} action={link} />;
}
