import { View } from 'react-native';
import { z } from 'zod';

import { Button, ListGroup, ListRow, TextField } from '@/components';
import { authText } from '@/i18n/auth';
import { useSignIn } from '@/query/auth';
import { useMutationForm } from '@/query/use-mutation-form';

import type { AuthFormProps } from './auth-step';
import { emailFieldProps, nextFieldProps } from './field-props';
import { currentPasswordSchema, emailSchema } from './field-schemas';

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInForm({ email, onEmailChange, onStepChange, onSession }: AuthFormProps) {
  const signIn = useSignIn();
  const { control, errorMessage, focusField, isSubmitting, submitForm } = useMutationForm({
    schema,
    defaultValues: { email, password: '' },
    mutation: signIn,
    onSuccess: onSession,
  });

  return (
    <>
      {signIn.isError && (
        <View role="alert" aria-live="polite">
          <ListGroup tone="loss">
            <ListRow title={authText.signInFailed} titleColor="loss" subtitle={errorMessage} />
          </ListGroup>
        </View>
      )}
      <TextField
        {...emailFieldProps}
        {...nextFieldProps}
        control={control}
        onChange={(event) => onEmailChange(event.nativeEvent.text)}
        onSubmitEditing={() => focusField('password')}
      />
      <TextField
        control={control}
        name="password"
        label={authText.password}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={authText.signIn} loading={isSubmitting} onPress={submitForm} />
      <Button variant="secondary" label={authText.signUp} onPress={() => onStepChange('signUp')} />
      <Button
        variant="text"
        label={authText.forgotPassword}
        onPress={() => onStepChange('requestReset')}
      />
    </>
  );
}
