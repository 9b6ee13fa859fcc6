import { useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  Banner,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SegmentedControl,
  SkeletonList,
  TabHeader,
} from '@/components';
import { tradesText } from '@/i18n/trades';
import type { TabScreenProps } from '@/navigation/routes';
import { useBrokerConnections } from '@/query/broker';
import { useEventPages } from '@/query/events';

import { type DateRange, formatDateRange, getTimeBounds } from './date-range';
import { DateRangePicker } from './DateRangePicker';
import { EventList } from './EventList';
import { ExportButton } from './ExportButton';

const FILTERS: Schemas['EventFilter'][] = ['all', 'signals', 'fills', 'exits'];
const FILTER_OPTIONS = FILTERS.map((value) => ({ value, label: tradesText.filters[value] }));

export function TradesScreen({ navigation }: TabScreenProps<'Trades'>) {
  const [filter, setFilter] = useState<Schemas['EventFilter']>('all');
  const [range, setRange] = useState<DateRange | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mode = useBrokerConnections().data?.activeMode;
  const query = useEventPages({ filter, mode, ...(range && getTimeBounds(range)) });
  const hasEvents = Boolean(query.data?.pages[0]?.events.length);

  function selectRange(selectedRange: DateRange | null) {
    setRange(selectedRange);
    setIsPickerOpen(false);
  }

  function clearFilters() {
    setFilter('all');
    setRange(null);
  }

  const isFiltered = filter !== 'all' || range !== null;
  const emptyText = isFiltered ? tradesText.noMatch : tradesText.empty;
  const emptyState = (
    <EmptyState
      icon="list"
      title={tradesText.empty.title}
      message={emptyText.message}
      action={{
        label: emptyText.action,
        onPress: isFiltered ? clearFilters : () => navigation.navigate('Signals'),
      }}
    />
  );
  const headerButtons = (
    <>
      <IconButton
        icon="calendar"
        label={tradesText.dateRange.title}
        onPress={() => setIsPickerOpen(true)}
      />
      <ExportButton />
    </>
  );

  return (
    <Screen
      header={<TabHeader title={tradesText.title} mode={mode} trailing={headerButtons} />}
      scrollable={!hasEvents}
      onRefresh={query.refetch}
    >
      <SegmentedControl
        label={tradesText.filterLabel}
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      {range && (
        <Banner
          tone="accent"
          icon="calendar"
          message={formatDateRange(range)}
          action={{ label: tradesText.dateRange.clear, onPress: () => setRange(null) }}
        />
      )}
      <QueryState
        query={query}
        skeleton={<SkeletonList rowCount={6} />}
        isEmpty={() => !hasEvents}
        empty={emptyState}
      >
        {({ pages }) => <EventList key={filter} query={query} pages={pages} />}
      </QueryState>
      {isPickerOpen && (
        <DateRangePicker
          range={range}
          onSelect={selectRange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
