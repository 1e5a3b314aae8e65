const WORDING_BY_PURPOSE = {
  signIn: {
    subject: 'Your Pawtally sign-in code',
    instruction: 'Enter it in the Pawtally app to sign in.',
  },
  deleteAccount: {
    subject: 'Your code to delete your Pawtally account',
    instruction: 'Enter it on the web page to delete your account for good.',
  },
};

export const buildCodeMail = ({purpose, code, lifetimeMinutes}) => {
  const {subject, instruction} = WORDING_BY_PURPOSE[purpose];
  const lines = [
    `Your code is ${code}`,
    '',
    instruction,
    `It works once, for the next ${lifetimeMinutes} minutes.`,
    '',
    "If you didn't ask for it, you can ignore this email.",
  ];
  return {subject, text: lines.join('\n')};
};
