import { CATEGORIES, type Category, type Coverage, type Point } from '@home-delivery/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { coverageQuery } from '@/services/places';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { useColors } from '@/theme/use-colors';
import { deliveryWords, totalOf } from '../coverage';

function CategoryCount({ category, coverage }: { category: Category; coverage: Coverage }) {
  const backgroundColor = useColors()[category];
  const { label } = CATEGORY_LOOKS[category];
  const [delivery, takeaway] = [coverage.delivery[category], coverage.takeaway[category]];
  const figure = { variant: 'secondary', color: 'ink', weight: 'bold', numeric: true } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${delivery} for delivery, ${takeaway} for takeaway`}
    >
      <View className="flex-row items-center gap-1.5">
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
        <Text variant="secondary" color="ink">
          {label}
        </Text>
      </View>
      <View className="flex-row items-center gap-[3px]">
        <Icon icon={Bike} size={12} color="muted" />
        <Text {...figure} className="mr-1">
          {String(delivery)}
        </Text>
        <Icon icon={Footprints} size={12} color="muted" />
        <Text {...figure}>{String(takeaway)}</Text>
      </View>
    </View>
  );
}

/** What can be ordered at the pin. It keeps its height, so the fields below don't jump. */
export function CoverageNotice({ pin }: { pin: Point }) {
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
        className="min-h-[82px] justify-center"
      />
    );
  }

  return (
    <Notice
      tone={totalOf(coverage.delivery) > 0 ? 'success' : 'warning'}
      title={`${deliveryWords(coverage)} · ${totalOf(coverage.takeaway)} for takeaway`}
    >
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
        {CATEGORIES.map((category) => (
          <CategoryCount key={category} category={category} coverage={coverage} />
        ))}
      </View>
    </Notice>
  );
}
