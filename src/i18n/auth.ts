export const authText = {
  appName: 'Sayso',
  tagline: 'Nothing is bought without your say\u2011so.',
  signInPrompt: 'Sign in or create an account. It’s free to start, with simulated money.',
  signInFailed: 'Sign-in failed, try again.',
  sessionExpired: 'You were signed out. Sign in again to continue.',
  riskNotice: 'Not financial advice. Trading carries risk, including loss of principal.',

  signIn: 'Sign in',
  signInTitle: 'Sign in to Sayso',
  signUp: 'Create account',
  signUpTitle: 'Create your account',
  signUpAgreement: 'By continuing you accept:',
  forgotPassword: 'Forgot password',
  backToSignIn: 'Back to sign in',
  requestResetTitle: 'Reset your password',
  requestResetPrompt: 'We’ll email you a 6-digit code.',
  sendCode: 'Send code',
  resetTitle: 'Choose a new password',
  resetPrompt: (email: string) =>
    `If ${email} has an account, we’ve sent it a code. It works for 15 minutes.`,
  resetPassword: 'Reset password',
  resendCode: 'Send a new code',
  terms: 'Terms',
  privacy: 'Privacy',

  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters.',
  displayName: 'Display name',
  displayNameHint: 'Shown on the leaderboard. 3 to 20 characters.',
  code: '6-digit code',

  invalidEmail: 'Enter an email address like name@example.com.',
  missingPassword: 'Enter your password.',
  shortPassword: 'Use at least 8 characters.',
  invalidDisplayName: 'Use 3 to 20 characters.',
  invalidCode: 'Enter the 6 digits from the email.',
};

export const verifyEmailText = {
  title: 'Verify email',
  heading: 'Confirm it’s you',
  prompt: (email: string) =>
    `Live trading and email alerts about your stops need a verified address. We’ll send a code to ${email}.`,
  sentHeading: 'Check your email',
  sentPrompt: (email: string) => `Enter the code we sent to ${email}. It works for 15 minutes.`,
  hasCode: 'I already have a code',
  codeSent: 'Code sent',
  verify: 'Verify',
  verifiedHeading: 'Email verified',
  verifiedMessage: (email: string) => `Alerts about your stops will go to ${email}.`,
};
