import { z } from 'zod';

import { Banner, Button, Text, TextField } from '@/components';
import { authText } from '@/i18n/auth';
import { useRequestPasswordReset } from '@/query/auth';
import { useMutationForm } from '@/query/use-mutation-form';

import type { AuthFormProps } from './auth-step';
import { emailFieldProps } from './field-props';
import { emailSchema } from './field-schemas';

const schema = z.object({ email: emailSchema });

export function RequestResetForm({ email, onEmailChange, onStepChange }: AuthFormProps) {
  const { control, errorMessage, isSubmitting, submitForm } = useMutationForm({
    schema,
    defaultValues: { email },
    mutation: useRequestPasswordReset(),
    onSuccess: () => onStepChange('resetPassword'),
  });

  return (
    <>
      <Text color="textSecondary">{authText.requestResetPrompt}</Text>
      {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
      <TextField
        {...emailFieldProps}
        control={control}
        returnKeyType="send"
        onChange={(event) => onEmailChange(event.nativeEvent.text)}
        onSubmitEditing={submitForm}
      />
      <Button label={authText.sendCode} loading={isSubmitting} onPress={submitForm} />
      <Button variant="text" label={authText.backToSignIn} onPress={() => onStepChange('signIn')} />
    </>
  );
}
