import type { signIn as french } from '../fr/sign-in';

export const signIn: typeof french = {
  or: 'or',
  failed: 'Couldn’t sign in',
  email: {
    title: 'Sign in',
    message: 'No password needed: we’ll email you a code to sign in or sign up.',
    label: 'Email address',
    placeholder: 'you@example.com',
    invalid: 'Enter a valid email address.',
    submit: 'Send me a code',
  },
  code: {
    title: 'Enter the code',
    message: 'We sent a code to {{email}}. It is valid for 10 minutes.',
    label: 'Six-digit code',
    submit: 'Confirm',
    resend: 'Resend code',
    resendIn: 'Resend code in {{seconds}} s',
    resent: 'A new code is on its way.',
  },
  name: {
    title: 'Choose a display name',
    message: 'This is the last step. You can change it from your profile.',
    label: 'Display name',
    hint: 'Don’t use your full name.',
    invalid: 'Enter 2 to 30 characters, including a letter or a digit.',
    submit: 'Create my account',
  },
  noAccount: {
    title: 'No account yet',
    message: 'Your identity is verified. Answer a few questions to sign up.',
    create: 'Sign up',
    changeEmail: 'Use another address',
  },
  sessionExpired: 'Your session has expired. Sign in again.',
  errors: {
    code_incorrect: 'Incorrect code. Attempts left: {{count}}.',
    code_expired: 'This code has expired. Request a new one.',
    code_attempts_exhausted: 'Too many attempts with this code. Request a new one.',
    mail_unavailable: 'The email couldn’t be sent. Try again in a moment.',
    registration_expired: 'Your sign-up has expired. Sign in again to finish it.',
    registration_banned:
      'Your account was deleted while suspended, so you can’t sign up again within the following year.',
    account_exists: 'Your account already exists. Sign in again.',
    apple_token_invalid: 'Apple couldn’t confirm your identity. Start again.',
    apple_unavailable: 'Sign in with Apple is unavailable. Use your email address.',
  },
};
