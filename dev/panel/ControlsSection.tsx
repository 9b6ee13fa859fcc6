import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, SectionHeader } from '@/components';
import { spacing } from '@/theme';

import { callControlApi } from '../control-api';
import { type ControlAction, listActionGroups } from './control-actions';
import type { DevState } from './use-dev-state';

type Props = { devState: DevState; onComplete: () => void };

export function ControlsSection({ devState, onComplete }: Props) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: ({ path, body }: ControlAction) => callControlApi(path, body),
    onSuccess() {
      // A clock jump changes the market's state without any socket event.
      void queryClient.invalidateQueries();
      onComplete();
    },
  });

  return (
    <>
      {mutation.error && <Banner tone="loss" message={mutation.error.message} />}
      {listActionGroups(devState).map(({ title, actions }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <View role="group" aria-label={title} style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                label={action.label}
                variant="secondary"
                compact
                disabled={mutation.isPending}
                onPress={() => mutation.mutate(action)}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
