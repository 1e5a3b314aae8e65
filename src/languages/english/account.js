export const signIn = {
  title: 'Sign in',
  email: 'Email',
  explanation:
    'We email you a code, so there is no password. An account is only for family sharing and photo backup: logging works without one.',
  sendCode: 'Send code',
  codeTitle: 'Check your email',
  code: 'Code',
  codeSent: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
  codeIncomplete: 'Enter the 6 digits from the email.',
  resend: 'Send a new code',
  resent: 'A new code is on its way',
};

export const family = {
  title: 'Family',
  signInTitle: 'Take turns logging',
  signInMessage:
    'Up to 6 people can share the same timers and history. Sign in to start a household or to join one.',

  join: 'Join a household',
  joinButton: 'Join',
  joinExplanation:
    'Ask someone in the household for the code. Joining is free, and your own cats stay private until you share them.',
  codeIncomplete: 'An invite code has 8 letters and digits.',
  createTitle: 'Start a household',
  createExplanation:
    'The cats you choose are shared with their history. The others never leave this phone.',
  create: 'Create household',

  inviteCode: 'Invite code',
  copy: 'Copy',
  copied: 'Invite code copied',
  share: 'Share',
  invitation:
    'Join my household in Pawtally: choose “Join a household” and enter the code {{code}}',

  members: 'Members',
  memberCount: '{{count}} of {{max}}',
  you: 'You',
  owner: 'Owner',
  remove: 'Remove',
  removeLabel: 'Remove {{email}}',
  removeTitle: 'Remove this member?',
  removeMessage:
    '{{email}} keeps what is already on their phone, and gets nothing new. The invite code changes.',
  removeConfirm: 'Remove member',
  privateCats: 'Only on this phone',
  leave: {
    member: {
      label: 'Leave household',
      title: 'Leave this household?',
      message:
        'The cats and their history stay on this phone, and stop syncing.',
      confirm: 'Leave',
    },
    owner: {
      label: 'End household',
      title: 'End this household?',
      message:
        'Sharing stops for every member. Everyone keeps the history that is on their phone.',
      confirm: 'End for everyone',
    },
  },
};

export const sync = {
  states: {
    upToDate: 'Up to date',
    syncing: 'Syncing…',
    offline: 'You are offline',
    failing: 'Cannot sync right now',
    lapsed: 'Sharing is paused until the owner renews',
    ownerLapsed: 'Sharing is paused until you renew',
    signedOut: 'Please sign in again',
  },
  never: 'Not synced yet',
  lastSync: 'Synced {{duration}} ago',
  waiting_one: '1 change waiting',
  waiting_other: '{{count}} changes waiting',
  rejected_one: '1 entry could not be shared',
  rejected_other: '{{count}} entries could not be shared',
  progress: 'Syncing your household’s history…',
  syncNow: 'Sync now',
  renew: 'Renew',
  openFamily: 'Open Family',
  signedOutMessage:
    'Sharing and photo backup are paused. Everything you log is kept on this phone.',
  stoppedMessage: '{{detail}}. Timers may be missing what others logged.',
};

export const deletion = {
  account: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'This erases your account, your photos, and every cat and entry on this phone. It cannot be undone.',
    confirm: 'Delete everything',
  },
  phone: {
    label: 'Erase this phone’s data',
    title: 'Erase all data?',
    message:
      'This erases every cat, entry and photo on this phone. It cannot be undone.',
    confirm: 'Erase everything',
  },
  accountStays:
    'You are signed out, so only this phone is erased. If you still have an account, sign in first to delete it too.',
  unsent: 'Some changes have not reached your household yet, and may be lost.',
  owner:
    'Your household ends. Its members keep the history that is on their phones.',
  member:
    'Your entries for shared cats stay with the household, without your name or photos.',
  subscription:
    'This does not stop a subscription. Cancel that in your phone’s subscriptions.',
  failed: 'Your logs were not erased. {{reason}}',
};
