import { useFormState } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner, Button, Sheet, showToast, Text, TextField } from '@/components';
import { tradesText } from '@/i18n/trades';
import { useReportProblem } from '@/query/events';
import { useMutationForm } from '@/query/use-mutation-form';
import { radii, sizes, spacing, useTheme } from '@/theme';

const text = tradesText.report;
const schema = z.object({ message: z.string().trim().min(1, text.messageRequired) });

type Props = { eventId: number; captureUri: string | null; onClose: () => void };

export function ProblemReportSheet({ eventId, captureUri, onClose }: Props) {
  const { colors } = useTheme();
  const { control, submitForm, isSubmitting, errorMessage } = useMutationForm({
    schema,
    defaultValues: { message: '' },
    mutation: useReportProblem(eventId, captureUri),
    onSuccess() {
      onClose();
      showToast({ kind: 'success', message: text.sent });
    },
  });
  const { isDirty } = useFormState({ control });

  return (
    <Sheet
      visible
      title={text.title}
      onDismiss={onClose}
      discardPrompt={isDirty ? text.discard : undefined}
      footer={<Button label={text.send} loading={isSubmitting} onPress={submitForm} />}
    >
      <TextField control={control} name="message" label={text.messageLabel} multiline autoFocus />
      <View style={styles.attachment}>
        {captureUri !== null && (
          <Image
            source={{ uri: captureUri }}
            alt={text.captureLabel}
            style={[styles.thumbnail, { borderColor: colors.border }]}
          />
        )}
        <Text variant="label" color="textSecondary" style={styles.note}>
          {captureUri === null ? text.withoutCapture : text.withCapture}
        </Text>
      </View>
      {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: sizes.touchTarget,
    aspectRatio: 2 / 3,
    borderRadius: radii.badge,
    borderWidth: sizes.border,
  },
  note: { flex: 1 },
});
