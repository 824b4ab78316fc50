export const signIn = {
  title: 'Sign in',
  hint: 'Save trades and leagues, and find them on any phone. We’ll e-mail you a code, so there’s no password.',
  email: 'E-mail',
  emailPlaceholder: 'you@example.com',
  invalidEmail: 'Enter an e-mail address like you@example.com.',
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeHint: 'Enter the 6-digit code we sent to\n{{email}}',
  code: 'Sign-in code',
  changeEmail: 'Change e-mail',
  resend: 'Resend code',
  resendIn: 'Resend in {{seconds}} s',
  resent: 'We sent a new code.',
} as const;

export const account = {
  title: 'Account',
  signInTitle: 'You’re not signed in',
  signInHint: 'Sign in to save trades, import leagues and go Pro.',
  plans: {
    free: 'Free plan',
    pro_monthly: 'Pro monthly',
    pro_yearly: 'Pro yearly',
  },
  terms: 'Terms',
  privacy: 'Privacy policy',
  signOut: 'Sign out',
  signedOut: 'Signed out.',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteBody:
    'Your leagues, saved trades and reports will be gone for good, on every phone.',
  deleteBodyPro:
    '$t(account.deleteBody) This doesn’t cancel Pro: do that first under Manage subscription.',
  confirmDelete: 'Delete everything',
  deleted: 'Your account was deleted.',
  version: 'Fair Catch {{version}}',
} as const;
