import { z } from 'zod';

import { Banner, Button, Text, TextField } from '@/components';
import { authText } from '@/i18n/auth';
import { useResetPassword } from '@/query/auth';
import { useMutationForm } from '@/query/use-mutation-form';

import type { AuthFormProps } from './auth-step';
import { codeFieldProps, newPasswordFieldProps } from './field-props';
import { codeSchema, emailSchema, newPasswordSchema } from './field-schemas';

const schema = z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema });

export function ResetPasswordForm({ email, onStepChange, onSession }: AuthFormProps) {
  const { control, errorMessage, isSubmitting, submitForm } = useMutationForm({
    schema,
    defaultValues: { email, code: '', password: '' },
    mutation: useResetPassword(),
    onSuccess: onSession,
  });

  return (
    <>
      <Text color="textSecondary">{authText.resetPrompt(email.trim())}</Text>
      {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
      <TextField {...codeFieldProps} control={control} />
      <TextField
        {...newPasswordFieldProps}
        control={control}
        label={authText.newPassword}
        onSubmitEditing={submitForm}
      />
      <Button label={authText.resetPassword} loading={isSubmitting} onPress={submitForm} />
      <Button
        variant="text"
        label={authText.resendCode}
        onPress={() => onStepChange('requestReset')}
      />
    </>
  );
}
