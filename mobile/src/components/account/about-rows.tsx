import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Divided } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { openLink } from '@/lib/open-link';
import { useConfig } from '@/services/config';
import { RowGroup } from './row-group';

const CREDITS = [
  { title: 'GeoNames', subtitle: 'Postal codes, under CC BY 4.0', url: 'https://www.geonames.org' },
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Imported streets and places, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Fluent Emoji by Microsoft',
    subtitle: 'Artwork, under the MIT licence',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  { title: 'Lucide', subtitle: 'Icons, under the ISC licence', url: 'https://lucide.dev' },
];

function LinkRow({
  url,
  ...row
}: {
  url: string;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}) {
  return (
    <ListRow
      {...row}
      role="link"
      trailing={<Icon icon={ExternalLink} color="muted" />}
      onPress={() => openLink(url)}
    />
  );
}

function CreditsRow() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon={BookOpen} title="Data credits" onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title="Data credits" onClose={() => setOpen(false)}>
        <View>
          <Divided>
            {CREDITS.map((credit) => (
              <LinkRow key={credit.url} {...credit} />
            ))}
          </Divided>
        </View>
      </Sheet>
    </>
  );
}

export function AboutRows() {
  const { supportUrl, privacyUrl } = useConfig();
  return (
    <RowGroup caption="About">
      {supportUrl ? <LinkRow icon={LifeBuoy} title="Help and support" url={supportUrl} /> : null}
      {privacyUrl ? <LinkRow icon={ShieldCheck} title="Privacy policy" url={privacyUrl} /> : null}
      <CreditsRow />
    </RowGroup>
  );
}
