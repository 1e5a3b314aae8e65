export const onboarding = {
  appName: 'Pawtally',
  tagline: 'Log the litter box in one tap, and see what changes.',
  continue: 'Continue',
  firstCat: 'Your first cat',
  permissionReason:
    'Allow notifications next, so that you hear when a cat has no pee logged for 24 hours.',
  alternatives: 'Already have logs?',
};

export const cats = {
  add: 'Add cat',
  new: 'New cat',
  edit: 'Edit cat',
  name: 'Name',
  birthYear: 'Birth year',
  optional: 'Optional',
  errors: {
    nameEmpty: 'Enter your cat’s name.',
    nameTooLong: 'Use {{maxLength}} characters or fewer.',
    birthYearInvalid:
      'Enter a year from {{firstYear}} to {{currentYear}}, or leave it empty.',
  },

  born: 'Born {{year}}',
  shared: 'Shared',
  private: 'Private',
  readOnly: 'Read-only',
  history: 'History',
  noneTitle: 'No cats yet',
  noneMessage: 'Add a cat to start logging.',

  archived: 'Archived',
  archive: 'Archive',
  archiveTitle: 'Archive {{name}}?',
  archiveMessage:
    'The timer, alerts and notifications stop. The history is kept, and you can bring the cat back from Cats.',
  archiveShared:
    '$t(cats.archiveMessage) This applies to everyone in your household.',
  archiveConfirm: 'Archive cat',
  restore: 'Restore from archive',

  share: 'Share with household',
  shareTitle: 'Share {{name}}?',
  shareMessage:
    'Everyone in your household gets this cat’s whole history, and keeps it. Your photos stay private.',
  shareConfirm: 'Share cat',

  choose: 'Choose a cat',
  selector: 'Choose a cat, now {{name}}',
  selectorWithBadge:
    'Choose a cat, now {{name}}. A cat that is not shown has no visit logged for 24 hours.',
  sinceLastVisit: '{{hours}}h since the last visit',
  notSure: 'Not sure which cat',
  notSureDetail: 'Log it now and assign it later',
  tiles: 'Timers on Home (up to four)',
  tilesAutomatic:
    'These four have gone longest without a logged visit. Turn one off to choose another.',
  resetTiles: 'Show the longest waits again',

  writableTitle: 'Which cat do you log for?',
  writableMessage:
    'The free plan logs for one cat. You can change which one once. The others keep their history.',
};
