import { useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';

/** Leaves a little of the chip before in view. */
const LEAD = 40;

interface SectionChipsProps {
  sections: string[];
  current: string | undefined;
  onChoose: (section: string) => void;
}

export function SectionChips({ sections, current, onChoose }: SectionChipsProps) {
  const rail = useRef<ScrollView>(null);
  const [offsets] = useState(() => new Map<string | undefined, number>());
  const reveal = (x: number, animated: boolean) =>
    rail.current?.scrollTo({ x: Math.max(0, x - LEAD), animated });

  useEffect(() => {
    const x = offsets.get(current);
    if (x !== undefined) reveal(x, true);
  }, [current, offsets]);

  if (sections.length < 2) return null;
  return (
    <View className="px-5">
      <Rail ref={rail} role="tablist" aria-label="Sections">
        {sections.map((section) => (
          <View
            key={section}
            onLayout={({ nativeEvent: { layout } }) => {
              offsets.set(section, layout.x);
              if (section === current) reveal(layout.x, false);
            }}
          >
            <Chip
              role="tab"
              label={section}
              selected={section === current}
              onPress={() => onChoose(section)}
            />
          </View>
        ))}
      </Rail>
    </View>
  );
}
