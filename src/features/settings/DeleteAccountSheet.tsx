import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { Banner, Button, ListGroup, ListRow, Sheet, showToast, TextField } from '@/components';
import { currentPasswordSchema } from '@/features/auth/field-schemas';
import { commonText } from '@/i18n/common';
import { deletionText } from '@/i18n/settings';
import { useDeleteAccount, useMe } from '@/query/me';
import { useMutationForm } from '@/query/use-mutation-form';
import { useServices } from '@/services/services-context';
import { useSessionStore } from '@/stores/session-store';
import { spacing } from '@/theme';

const schema = z.object({ password: currentPasswordSchema });

type Props = { onClose: () => void };

function finishDeletion({ unconfirmedSymbols }: Schemas['DeletionResult']) {
  const { endSession, endSessionWithWarning } = useSessionStore.getState();
  if (unconfirmedSymbols.length === 0) endSession();
  else endSessionWithWarning(deletionText.unconfirmedStops(unconfirmedSymbols));
  showToast({ kind: 'success', message: deletionText.deleted });
}

export function DeleteAccountSheet({ onClose }: Props) {
  const { billing } = useServices();
  const mayHaveSubscription = useMe().data?.plan !== 'none';
  const { control, submitForm, isSubmitting, errorMessage } = useMutationForm({
    schema,
    defaultValues: { password: '' },
    mutation: useDeleteAccount(finishDeletion),
  });

  // Closing the sheet would look like a cancellation, and a sent request cannot be cancelled.
  function requestClose() {
    if (!isSubmitting) onClose();
  }

  // In the footer, the field stays above the keyboard while the consequences scroll.
  const form = (
    <>
      <TextField
        control={control}
        name="password"
        label={deletionText.password}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="done"
      />
      {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={commonText.cancel}
          disabled={isSubmitting}
          onPress={onClose}
          style={styles.action}
        />
        <Button
          variant="destructivePrimary"
          label={deletionText.confirm}
          loading={isSubmitting}
          onPress={submitForm}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <Sheet visible title={deletionText.title} onDismiss={requestClose} footer={form}>
      <ListGroup plain>
        <ListRow icon="trash-2" iconTone="loss" {...deletionText.records} />
        <ListRow icon="pie-chart" {...deletionText.brokerage} />
        {mayHaveSubscription && (
          <ListRow
            {...deletionText.subscription}
            icon="credit-card"
            iconTone="warning"
            onPress={() => void billing.openSubscriptionSettings()}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
