import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';
import { RatingSummary } from '@/components/reviews/rating-summary';
import { ReportReviewSheet } from '@/components/reviews/report-review-sheet';
import { ReviewCard } from '@/components/reviews/review-card';
import { Page } from '@/components/shell/page';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { StoreGone } from '@/components/stores/store-gone';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { isDeadLink } from '@/services/api';
import { useStoreReviews } from '@/services/reviews';
import { useStore } from '@/services/stores';

export default function ReviewsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore(id).data;
  const reviews = useStoreReviews(id);
  const [reportedId, setReportedId] = useState<string | null>(null);

  if (isDeadLink(reviews.error)) {
    return (
      <Page title="Reviews">
        <StoreGone />
      </Page>
    );
  }
  return (
    <Page title="Reviews" subtitle={store?.name} back={`/stores/${id}`} scroll={false}>
      <PagedList
        paging={reviews}
        data={reviews.data}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <ReviewCard
              title={item.authorName ?? 'A customer'}
              review={item}
              onReport={() => setReportedId(item.id)}
            />
          </View>
        )}
        tabIndex={0}
        contentContainerStyle={PAGE_PADDING}
        ListHeaderComponent={store?.ratingCount ? <RatingSummary store={store} /> : null}
        ListEmptyComponent={
          <QueryState query={reviews}>
            {() => (
              <EmptyState
                icon={Star}
                title="No reviews yet"
                hint="You can rate a store once your order is delivered or collected."
              />
            )}
          </QueryState>
        }
      />
      <ReportReviewSheet storeId={id} reviewId={reportedId} onClose={() => setReportedId(null)} />
    </Page>
  );
}
