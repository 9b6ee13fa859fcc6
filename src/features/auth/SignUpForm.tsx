import { z } from 'zod';

import { Banner, Button, TextField } from '@/components';
import { authText } from '@/i18n/auth';
import { useSignUp } from '@/query/auth';
import { useMutationForm } from '@/query/use-mutation-form';

import type { AuthFormProps } from './auth-step';
import { emailFieldProps, newPasswordFieldProps, nextFieldProps } from './field-props';
import { displayNameSchema, emailSchema, newPasswordSchema } from './field-schemas';
import { LegalLinks } from './LegalLinks';

const schema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpForm({ email, onEmailChange, onStepChange, onSession }: AuthFormProps) {
  const { control, errorMessage, focusField, isSubmitting, submitForm } = useMutationForm({
    schema,
    defaultValues: { displayName: '', email, password: '' },
    mutation: useSignUp(),
    onSuccess: onSession,
  });

  return (
    <>
      {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
      <TextField
        {...nextFieldProps}
        control={control}
        name="displayName"
        label={authText.displayName}
        hint={authText.displayNameHint}
        autoCapitalize="none"
        autoCorrect={false}
        textContentType="nickname"
        onSubmitEditing={() => focusField('email')}
      />
      <TextField
        {...emailFieldProps}
        {...nextFieldProps}
        control={control}
        onChange={(event) => onEmailChange(event.nativeEvent.text)}
        onSubmitEditing={() => focusField('password')}
      />
      <TextField
        {...newPasswordFieldProps}
        control={control}
        label={authText.password}
        onSubmitEditing={submitForm}
      />
      <Button label={authText.signUp} loading={isSubmitting} onPress={submitForm} />
      <LegalLinks introduction={authText.signUpAgreement} />
      <Button variant="text" label={authText.backToSignIn} onPress={() => onStepChange('signIn')} />
    </>
  );
}
