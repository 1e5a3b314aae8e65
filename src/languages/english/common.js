export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  today: 'Today',
  yesterday: 'Yesterday',
  upgrade: 'Upgrade',
  paidFeature: 'Needs a subscription',
  discardTitle: 'Discard what you typed?',
  discardMessage: 'It has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  disclaimerTitle: 'A journal, not a vet',
  disclaimer:
    'Pawtally keeps a record and points out changes. It is not veterinary care. If anything worries you, call your vet.',
  tabs: {
    Home: 'Home',
    Calendar: 'Calendar',
    Cats: 'Cats',
    Settings: 'Settings',
  },
};

export const storage = {
  opening: 'Opening your logs',
  unreadableTitle: 'Your logs could not be opened',
  unreadableMessage:
    'Nothing has been changed or deleted. If trying again does not help, restart your phone.',
  tooNewTitle: 'Update Pawtally',
  tooNewMessage:
    'Your logs were saved by a newer version of the app. Nothing has been changed or deleted. Update to open them.',
  writeFailedToast: 'Not saved yet. Your phone may be full.',
  writeFailedTitle: 'Your latest changes are not saved',
  writeFailedMessage:
    'Your phone may be full. Free some space without quitting Pawtally, and it will keep trying.',
  monthsUnreadableTitle_one: 'A month of logs could not be read',
  monthsUnreadableTitle_other: '{{count}} months of logs could not be read',
  monthsUnreadableMessage:
    'Timers, the calendar and exports may be missing entries. Nothing has been deleted, and new entries are saved as usual.',
};

// By the `code` of an error from a service or the server.
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  linkFailed: 'That page could not be opened on this phone.',
  NETWORK_ERROR:
    'Pawtally cannot be reached. Check your connection and try again.',
  TIMEOUT: 'That took too long. Check your connection and try again.',
  SERVER_ERROR:
    'Pawtally is not answering right now. Try again in a few minutes.',
  DATABASE_UNAVAILABLE: '$t(errors.SERVER_ERROR)',
  RATE_LIMITED: 'Too many tries. Wait a while, then try again.',
  SIGN_IN_REQUIRED: 'You have been signed out. Please sign in again.',
  INVALID_EMAIL: 'Enter an email address, such as name@example.com.',
  INVALID_CODE:
    'That code is wrong or has expired. Check it, or send a new one.',
  MAIL_UNAVAILABLE:
    'The email could not be sent. Check the address and try again.',
  HOUSEHOLD_FULL: 'Household full',
  INVITE_CODE_NOT_FOUND:
    'No household has that code. Ask its owner for the current one.',
  HOUSEHOLD_NOT_FOUND: 'You are no longer in this household.',
  MEMBER_NOT_FOUND: 'That person has already left the household.',
  SUBSCRIPTION_REQUIRED:
    'Your subscription could not be confirmed. Try “Restore purchase” under Subscription in Settings.',
  PURCHASE_IN_USE:
    'Your subscription is linked to another Pawtally account. Sign in with that one to use sharing and photo backup.',
  STORE_UNAVAILABLE:
    'The store cannot be reached. Check your connection and try again.',
  NO_PRODUCTS: 'The store has no plans to offer right now. Try again later.',
  PURCHASE_REFUSED:
    'The store did not complete the purchase. Check your payment method and try again.',
  PERMISSION_DENIED:
    'Pawtally is not allowed to use the camera or your photos. Allow it in your phone’s settings.',
  CAMERA_UNAVAILABLE: 'The camera is not available. Choose a photo instead.',
};
