import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { commonText } from '@/i18n/common';
import { spacing } from '@/theme';

import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';
import { SkeletonList } from './Skeleton';

type Props<Data> = {
  /** The result of useQuery or useInfiniteQuery. */
  query: {
    data: Data | undefined;
    error: Error | null;
    dataUpdatedAt: number;
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query as a skeleton, an error, an empty state or content, under the offline banner. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  isEmpty,
  empty,
  children,
}: Props<Data>) {
  function renderBody() {
    // Cached data takes priority over the error of a failed refetch.
    if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
    if (query.error) {
      return (
        <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
      );
    }
    return (
      <View
        accessible
        aria-busy
        aria-label={commonText.loading}
        testID="skeleton"
        style={styles.skeleton}
      >
        {skeleton}
      </View>
    );
  }

  return (
    <>
      <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} />
      {renderBody()}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
