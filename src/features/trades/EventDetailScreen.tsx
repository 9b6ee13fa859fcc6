import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { DetailHeader, QueryState, Screen, SkeletonList } from '@/components';
import { tradesText } from '@/i18n/trades';
import type { RootScreenProps } from '@/navigation/routes';
import { useEventDetail } from '@/query/events';
import { spacing, useTheme } from '@/theme';

import { EventOverview } from './EventOverview';
import { ProblemReportSheet } from './ProblemReportSheet';

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>) {
  const { eventId } = route.params;
  const { colors } = useTheme();
  const query = useEventDetail(eventId);
  const contentRef = useRef<View>(null);
  const [report, setReport] = useState<{ captureUri: string | null } | null>(null);

  async function startReport() {
    // A failed capture must not keep the user from reporting the problem.
    const captureUri = await captureRef(contentRef, { format: 'jpg', quality: 0.8 }).catch(
      () => null,
    );
    setReport({ captureUri });
  }

  return (
    <Screen
      header={<DetailHeader title={tradesText.detail.title} mode={query.data?.event.mode} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonList rowCount={5} />}>
        {(detail) => (
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { backgroundColor: colors.background }]}
          >
            <EventOverview detail={detail} onReportProblem={() => void startReport()} />
          </View>
        )}
      </QueryState>
      {report && (
        <ProblemReportSheet
          eventId={eventId}
          captureUri={report.captureUri}
          onClose={() => setReport(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
