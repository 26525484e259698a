import { CATEGORIES, type Point } from '@home-delivery/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { coverageQuery } from '@/services/places';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { useColors } from '@/theme/use-colors';
import { deliveryWords, totalOf } from '../coverage';

/** What can be ordered at the pin. It keeps its place on the page, so the fields don't jump. */
export function CoverageNotice({ pin }: { pin: Point }) {
  const colors = useColors();
  const { data: coverage, isError } = useQuery({
    ...coverageQuery(pin),
    placeholderData: keepPreviousData,
  });
  if (!coverage) {
    return (
      <Notice
        tone="neutral"
        icon={MapPin}
        title={isError ? "We couldn't count the stores here" : 'Counting the stores here…'}
        className="min-h-[65px] justify-center"
      />
    );
  }

  const { delivery, takeaway } = coverage;
  const delivers = totalOf(delivery) > 0;
  return (
    <Notice
      tone={delivers ? 'success' : 'warning'}
      title={`${deliveryWords(coverage)} · ${totalOf(takeaway)} for takeaway`}
    >
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {CATEGORIES.map((category) => {
          const { label } = CATEGORY_LOOKS[category];
          return (
            <View
              key={category}
              accessible
              role="img"
              aria-label={`${label}: ${delivery[category]} for delivery, ${takeaway[category]} for takeaway`}
              className="flex-row items-center gap-1"
            >
              <View
                className="h-2 w-2 rounded-full"
                style={{ backgroundColor: colors[category] }}
              />
              <Text variant="secondary" color="ink" numeric>
                {`${label} `}
                <Text weight="bold">{String(delivery[category])}</Text>
                <Text color="muted">{` · ${takeaway[category]}`}</Text>
              </Text>
            </View>
          );
        })}
      </View>
    </Notice>
  );
}
