import { useState } from 'react';

import { Button, ListGroup, ListRow, SegmentedControl, Sheet, Stepper, Text } from '@/components';
import { commonText } from '@/i18n/common';
import { limitsText } from '@/i18n/limits';
import type { Schedule } from '@/query/limits';

import {
  convertRangeToSchedule,
  formatMinuteOfDay,
  formatTimeZone,
  getFullRange,
  getMinuteOfDay,
  type LocalWindow,
  type OffsetRange,
  SCHEDULE_STEP_MINUTES,
} from './schedule-range';
import { ScheduleTimeline } from './ScheduleTimeline';

type Props = {
  localWindow: LocalWindow;
  initialRange: OffsetRange;
  onSave: (schedule: Schedule | null) => void;
  onDismiss: () => void;
};

const text = limitsText.schedule;

const TIME_VALUE_WIDTH = 88;

function listPresets({ minuteCount }: LocalWindow) {
  const third = minuteCount / 3;
  return [
    { value: 'all', label: text.presets.all, start: 0, end: minuteCount },
    { value: 'early', label: text.presets.early, start: 0, end: third },
    { value: 'middle', label: text.presets.middle, start: third, end: 2 * third },
    { value: 'late', label: text.presets.late, start: 2 * third, end: minuteCount },
  ];
}

export function ScheduleSheet({ localWindow, initialRange, onSave, onDismiss }: Props) {
  const isInitialRangeEmpty = initialRange.start === initialRange.end;
  const [range, setRange] = useState(
    isInitialRangeEmpty ? getFullRange(localWindow) : initialRange,
  );
  const presets = listPresets(localWindow);
  const selectedPreset = presets.find(
    ({ start, end }) => start === range.start && end === range.end,
  );
  const stepperProps = {
    step: SCHEDULE_STEP_MINUTES,
    valueWidth: TIME_VALUE_WIDTH,
    formatValue: (offset: number) => formatMinuteOfDay(getMinuteOfDay(localWindow, offset)),
  };

  return (
    <Sheet
      visible
      title={text.sheetTitle}
      onDismiss={onDismiss}
      footer={
        <Button
          label={commonText.save}
          onPress={() => onSave(convertRangeToSchedule(range, localWindow))}
        />
      }
    >
      <Text variant="label" color="textSecondary">
        {text.explanation(formatTimeZone(localWindow.timeZone))}
      </Text>
      <SegmentedControl
        label={text.presetsLabel}
        options={presets}
        value={selectedPreset?.value ?? ''}
        onChange={(value) => setRange(presets.find((preset) => preset.value === value) ?? range)}
      />
      <ScheduleTimeline localWindow={localWindow} range={range} />
      <ListGroup plain>
        <ListRow
          title={text.start}
          trailing={
            <Stepper
              {...stepperProps}
              label={text.startLabel}
              value={range.start}
              min={0}
              max={range.end - SCHEDULE_STEP_MINUTES}
              onChange={(start) => setRange({ start, end: range.end })}
            />
          }
        />
        <ListRow
          title={text.end}
          trailing={
            <Stepper
              {...stepperProps}
              label={text.endLabel}
              value={range.end}
              min={range.start + SCHEDULE_STEP_MINUTES}
              max={localWindow.minuteCount}
              onChange={(end) => setRange({ start: range.start, end })}
            />
          }
        />
      </ListGroup>
    </Sheet>
  );
}
