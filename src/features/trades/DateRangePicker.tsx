import { useState } from 'react';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import { Icon, ListGroup, ListRow, Sheet } from '@/components';
import { tradesText } from '@/i18n/trades';
import { getServerTime } from '@/stores/server-clock-store';

import { type DateRange, formatDateRange, getRecentDays, isSameRange } from './date-range';

registerTranslation('en', en);

const PRESET_DAY_COUNTS = [1, 7, 30];

type Props = {
  range: DateRange | null;
  onSelect: (range: DateRange | null) => void;
  onDismiss: () => void;
};

type OptionProps = { title: string; value?: string; isSelected: boolean; onPress: () => void };

function RangeOption({ isSelected, ...rowProps }: OptionProps) {
  return (
    <ListRow
      {...rowProps}
      titleColor={isSelected ? 'accent' : 'text'}
      leading={isSelected ? <Icon name="check-circle" color="accent" /> : <Icon name="circle" />}
      showChevron={false}
    />
  );
}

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
        {PRESET_DAY_COUNTS.map((dayCount) => {
          const preset = getRecentDays(dayCount, today);
          return (
            <RangeOption
              key={dayCount}
              title={text.recentDays(dayCount)}
              value={formatDateRange(preset)}
              isSelected={range !== null && isSameRange(range, preset)}
              onPress={() => onSelect(preset)}
            />
          );
        })}
        <RangeOption
          title={text.allTime}
          isSelected={range === null}
          onPress={() => onSelect(null)}
        />
        <ListRow
          title={text.custom}
          leading={<Icon name="calendar" />}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ListGroup>
    </Sheet>
  );
}
