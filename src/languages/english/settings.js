export const settings = {
  notificationsOn: 'Notifications are on',
  notificationsOnDetail: 'One arrives 24 hours after a cat’s last logged pee.',
  notificationsOff: 'Notifications are off',
  notificationsOffDetail:
    'You will not be told when a cat has no pee logged for 24 hours. The red timer is your only warning.',
  openSystemSettings: 'Open phone settings',

  account: 'Account',
  subscription: 'Subscription',
  familyDetail_zero: 'Start or join a household',
  familyDetail_one: 'Only you so far',
  familyDetail_other: '{{count}} members',
  signInDetail: 'For family sharing and photo backup',
  signOut: 'Sign out',
  signOutDetail: 'Signed in as {{email}}',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Until you sign in again, this phone stops syncing and is not covered by the household’s plan. Your logs stay here.',
  signOutConfirm: 'Sign out anyway',
  photoBackup: 'Photo backup',
  photosWaiting_zero: 'Up to date.',
  photosWaiting_one: '1 photo is waiting.',
  photosWaiting_other: '{{count}} photos are waiting.',
  photosPaid: 'Backing up needs a subscription.',
  photosOnNewPhone:
    'A new phone gets your photos once their entries arrive, from your household or a backup file.',

  about: 'About',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
};

export const upgrade = {
  title: 'Look after every cat',
  paidTitle: 'Everything is unlocked',
  freeLimits: 'The free plan covers one cat and 30 days.',
  features: {
    cats: 'Unlimited cats and history',
    alerts: 'Daily checks for changes',
    report: 'PDF report for your vet',
    sharing: 'Sharing for up to 6 people',
    photos: 'Private photo backup',
  },
  plans: {monthly: 'Monthly', yearly: 'Yearly'},
  prices: {monthly: '{{price}} a month', yearly: '{{price}} a year'},
  loading: 'Getting prices from the store…',
  subscribe: 'Subscribe',
  changePlan: 'Change plan',
  renewalTerms: 'Renews until you cancel in your phone’s subscriptions.',
  waiting: {
    pendingTitle: 'Waiting for the store',
    pendingMessage: 'Your plan starts as soon as the payment is approved.',
    purchasedTitle: 'Plan changed',
    purchasedMessage: 'The new plan starts when your current one renews.',
  },
  restore: 'Restore purchase',
  restored: 'Your subscription is restored',
  nothingToRestore:
    'The store has no active subscription for this store account.',
  manage: 'Manage subscription',
  terms: 'Terms',
  privacy: 'Privacy',

  freePlan: 'Free plan: one cat and 30 days',
  householdPlan: 'Covered by your household’s plan',
  renews: '{{plan}} plan, renews {{date}}',
  ends: '{{plan}} plan, ends {{date}}',
};
