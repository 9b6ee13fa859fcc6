import { useState } from 'react';

import { Sheet } from '@/components';
import { authText } from '@/i18n/auth';
import { useStartSession } from '@/query/auth';

import type { AuthStep } from './auth-step';
import { RequestResetForm } from './RequestResetForm';
import { ResetPasswordForm } from './ResetPasswordForm';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

const STEPS = {
  signIn: { title: authText.signInTitle, Form: SignInForm },
  signUp: { title: authText.signUpTitle, Form: SignUpForm },
  requestReset: { title: authText.requestResetTitle, Form: RequestResetForm },
  resetPassword: { title: authText.resetTitle, Form: ResetPasswordForm },
};

type Props = { visible: boolean; onDismiss: () => void };

export function AuthSheet({ visible, onDismiss }: Props) {
  const startSession = useStartSession();
  const [step, setStep] = useState<AuthStep>('signIn');
  const [email, setEmail] = useState('');
  const { title, Form } = STEPS[step];

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title={title} testID="auth-sheet">
      <Form
        email={email}
        onEmailChange={setEmail}
        onStepChange={setStep}
        onSession={startSession}
      />
    </Sheet>
  );
}
