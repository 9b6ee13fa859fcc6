import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { Banner, Button, IconCircle, showToast, Text, TextField } from '@/components';
import { authText, verifyEmailText } from '@/i18n/auth';
import { useSendVerificationCode, useVerifyEmail } from '@/query/auth';
import { useMutationForm } from '@/query/use-mutation-form';
import { spacing } from '@/theme';

import { codeFieldProps } from './field-props';
import { codeSchema } from './field-schemas';

const schema = z.object({ code: codeSchema });

type Props = { email: string };

export function VerifyEmailForm({ email }: Props) {
  const [hasCode, setHasCode] = useState(false);
  const codeRequest = useSendVerificationCode();
  const { control, errorMessage, isSubmitting, submitForm } = useMutationForm({
    schema,
    defaultValues: { code: '' },
    mutation: useVerifyEmail(),
  });
  const failureMessage = codeRequest.error ? getErrorMessage(codeRequest.error) : errorMessage;

  function sendCode() {
    codeRequest.mutate(undefined, {
      onSuccess() {
        if (hasCode) showToast({ message: verifyEmailText.codeSent, kind: 'success' });
        setHasCode(true);
      },
    });
  }

  return (
    <>
      <View style={styles.introduction}>
        <IconCircle icon="mail" tone="accent" size="xl" />
        <Text variant="title" role="heading" align="center">
          {hasCode ? verifyEmailText.sentHeading : verifyEmailText.heading}
        </Text>
        <Text color="textSecondary" align="center">
          {hasCode ? verifyEmailText.sentPrompt(email) : verifyEmailText.prompt(email)}
        </Text>
      </View>
      {failureMessage !== undefined && <Banner tone="loss" message={failureMessage} />}
      {hasCode ? (
        <>
          <TextField {...codeFieldProps} control={control} autoFocus onSubmitEditing={submitForm} />
          <Button label={verifyEmailText.verify} loading={isSubmitting} onPress={submitForm} />
          <Button
            variant="text"
            label={authText.resendCode}
            loading={codeRequest.isPending}
            onPress={sendCode}
          />
        </>
      ) : (
        <>
          <Button label={authText.sendCode} loading={codeRequest.isPending} onPress={sendCode} />
          <Button variant="text" label={verifyEmailText.hasCode} onPress={() => setHasCode(true)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
