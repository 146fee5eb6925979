export const auth = {
  welcome: {
    steps: {
      check: 'Check every balance',
      topUp: 'Top up from anywhere',
      ride: 'Tap your card and ride',
    },
    emailAction: 'Continue with email',
    reassurance: 'No password needed.\nNew here? Signing in creates your account.',
  },
  email: {
    title: 'Sign in',
    subtitle: 'We’ll email you a six-digit code. If you’re new, that creates your account.',
    label: 'Email address',
    placeholder: 'name@example.com',
    submit: 'Send code',
    divider: 'or',
  },
  code: {
    title: 'Check your email',
    subtitle: 'Enter the six-digit code that we sent to',
    label: 'Sign-in code',
    verifying: 'Checking…',
    resendCountdown: 'You can ask for a new code in {{seconds}} s',
    resend: 'Send a new code',
    resent: 'We’ve sent you a new code',
    help: 'The code works for 10 minutes.\nNothing yet? Look in your spam folder.',
  },
  passkey: {
    action: 'Sign in with a passkey',
    retry: 'Try the passkey again',
  },
};
