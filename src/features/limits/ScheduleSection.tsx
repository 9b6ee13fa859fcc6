import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ListGroup, ListRow, SectionHeader } from '@/components';
import { limitsText } from '@/i18n/limits';
import { getPhoneTimeZone } from '@/lib/format-time';
import type { Schedule } from '@/query/limits';
import { spacing } from '@/theme';

import {
  convertScheduleToRange,
  formatMinuteOfDay,
  formatTimeZone,
  getMinuteOfDay,
  localizeWindow,
} from './schedule-range';
import { ScheduleSheet } from './ScheduleSheet';
import { ScheduleTimeline } from './ScheduleTimeline';

type Props = {
  schedule: Schedule | null;
  proposalWindow: Schemas['ProposalWindow'];
  disabled: boolean;
  onChange: (schedule: Schedule | null) => void;
};

const text = limitsText.schedule;

export function ScheduleSection({ schedule, proposalWindow, disabled, onChange }: Props) {
  const [isEditing, setIsEditing] = useState(false);
  // A schedule keeps the zone it was saved in. Editing it converts it to the phone's zone.
  const localWindow = localizeWindow(proposalWindow, schedule?.timeZone ?? getPhoneTimeZone());
  const range = convertScheduleToRange(schedule, localWindow);
  const startMinute = schedule?.startMinute ?? localWindow.startMinute;
  const endMinute = schedule?.endMinute ?? getMinuteOfDay(localWindow, localWindow.minuteCount);

  function saveSchedule(newSchedule: Schedule | null) {
    setIsEditing(false);
    onChange(newSchedule);
  }

  return (
    <>
      <SectionHeader
        title={text.title}
        detail={text.timeZone(formatTimeZone(localWindow.timeZone))}
      />
      <ListGroup>
        <View>
          <ListRow
            icon="clock"
            title={schedule ? text.chosenHours : text.allHours}
            subtitle={text.range(formatMinuteOfDay(startMinute), formatMinuteOfDay(endMinute))}
            // Not faded when disabled, because the row still has to be read.
            onPress={disabled ? undefined : () => setIsEditing(true)}
          />
          <View style={styles.timeline}>
            <ScheduleTimeline localWindow={localWindow} range={range} />
          </View>
        </View>
      </ListGroup>
      {isEditing && (
        <ScheduleSheet
          localWindow={localizeWindow(proposalWindow, getPhoneTimeZone())}
          initialRange={range}
          onSave={saveSchedule}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
