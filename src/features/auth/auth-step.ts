import type { NewSession } from '@/query/auth';

export type AuthStep = 'signIn' | 'signUp' | 'requestReset' | 'resetPassword';

export type AuthFormProps = {
  /** The address typed so far, which carries over between steps and survives closing the sheet. */
  email: string;
  onEmailChange: (email: string) => void;
  onStepChange: (step: AuthStep) => void;
  onSession: (session: NewSession) => void;
};
