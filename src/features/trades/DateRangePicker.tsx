import { useState } from 'react';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import { ListGroup, ListRow, Sheet } from '@/components';
import { tradesText } from '@/i18n/trades';
import { getServerTime } from '@/stores/server-clock-store';

import { type DateRange, formatDateRange, getRecentDays } from './date-range';

registerTranslation('en', en);

const PRESET_DAY_COUNTS = [1, 7, 30];

type Props = {
  range: DateRange | null;
  onSelect: (range: DateRange | null) => void;
  onDismiss: () => void;
};

export function DateRangePicker({ range, onSelect, onDismiss }: Props) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const text = tradesText.dateRange;
  const today = new Date(getServerTime());

  if (isCalendarOpen) {
    return (
      <DatePickerModal
        visible
        locale="en"
        mode="range"
        label={text.custom}
        saveLabel={text.apply}
        startDate={range?.startDate}
        endDate={range?.endDate}
        validRange={{ endDate: today }}
        onDismiss={onDismiss}
        onConfirm={({ startDate, endDate }) =>
          onSelect(startDate ? { startDate, endDate: endDate ?? startDate } : null)
        }
      />
    );
  }
  return (
    <Sheet visible title={text.title} onDismiss={onDismiss}>
      <ListGroup plain>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <ListRow
            key={dayCount}
            title={text.recentDays(dayCount)}
            value={formatDateRange(getRecentDays(dayCount, today))}
            showChevron={false}
            onPress={() => onSelect(getRecentDays(dayCount, today))}
          />
        ))}
        <ListRow title={text.allTime} showChevron={false} onPress={() => onSelect(null)} />
        <ListRow title={text.custom} onPress={() => setIsCalendarOpen(true)} />
      </ListGroup>
    </Sheet>
  );
}
