import { View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { Text, type TextProps } from './text';

interface AmountRowProps {
  label: string;
  minor: number;
  isTotal?: boolean;
}

export function AmountRow({ label, minor, isTotal }: AmountRowProps) {
  const { money } = useFormat();
  const total: TextProps | null = isTotal ? { variant: 'row', weight: 'bold', color: 'ink' } : null;
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text color="muted" className="max-w-full shrink grow basis-[4rem]" {...total}>
        {label}
      </Text>
      <Text weight="medium" numeric {...total}>
        {money(minor)}
      </Text>
    </View>
  );
}
