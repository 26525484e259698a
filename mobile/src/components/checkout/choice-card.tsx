import type { LucideIcon } from 'lucide-react-native';
import { WrappingRow } from '@/components/cart/wrapping-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface ChoiceCardProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isChosen: boolean;
  onPress: () => void;
}

/** Shows one choice, and opens the sheet that changes it. */
export function ChoiceCard({ icon, isChosen, ...row }: ChoiceCardProps) {
  return (
    <Card padding="rows">
      <WrappingRow leading={<IconTile icon={icon} />} {...row}>
        <Text variant="label" color="brandInk">
          {isChosen ? 'Change' : 'Choose'}
        </Text>
      </WrappingRow>
    </Card>
  );
}
