import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, SkeletonList, useRefreshControl } from '@/components';
import { commonText } from '@/i18n/common';
import { tradesText } from '@/i18n/trades';
import type { useEventPages } from '@/query/events';

import { EventRow } from './EventRow';
import { groupEventsByDay } from './group-events';

type Props = { query: ReturnType<typeof useEventPages>; pages: Schemas['EventPage'][] };

export function EventList({ query, pages }: Props) {
  const rows = useMemo(() => groupEventsByDay(pages.flatMap((page) => page.events)), [pages]);
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchNextPageError && !query.isFetchingNextPage) {
      const action = { label: commonText.retry, onPress: loadNextPage };
      return <Banner message={tradesText.nextPageFailed} action={action} />;
    }
    return query.hasNextPage ? <SkeletonList rowCount={2} /> : null;
  }

  return (
    <FlashList
      testID="event-list"
      data={rows}
      keyExtractor={({ event }) => String(event.id)}
      getItemType={({ isFirstOfDay }) => (isFirstOfDay ? 'headedRow' : 'row')}
      renderItem={({ item }) => <EventRow {...item} />}
      // By default new events would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListFooterComponent={renderFooter()}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
    />
  );
}
