export const entry = {
  kinds: {
    pee: 'Pee',
    poop: 'Poop',
    both: 'Both',
    attempt: 'Tried, nothing came out',
    symptom: 'Symptom',
  },
  volumes: {low: 'Low', normal: 'Normal', high: 'High'},
  colors: {
    yellow: 'Yellow',
    dark: 'Dark',
    brown: 'Brown',
    red: 'Red',
    black: 'Black',
  },
  conditions: {
    diarrhea: 'Diarrhea',
    constipation: 'Constipation',
    blood: 'Blood',
    vomit: 'Vomit',
  },
  cat: 'Cat',
  kind: 'Kind',
  volume: 'Volume',
  color: 'Color',
  conditionsLabel: 'Conditions',
  note: 'Note',
  photo: 'Photo',
  weight: 'Weight',

  logged: {
    pee: 'Pee logged for {{name}}',
    poop: 'Poop logged for {{name}}',
    both: 'Pee and poop logged for {{name}}',
    attempt: 'Logged: {{name}} tried, nothing came out',
    symptom: 'Vomit logged for {{name}}',
    weight: 'Weight logged for {{name}}',
  },
  undone: 'Entry removed',
  zonedTime: '{{time}} ({{offset}})',
  addFor: 'Add for {{name}}',
  changeCatOrKind: '{{title}}, change cat or kind',
  timeLabel: 'Time: {{time}}',
  futureTime: 'That time is in the future. Pick an earlier one.',
  hiddenByTier:
    'Entries over 30 days old are kept, but only shown with a subscription.',
  notePlaceholder: 'Add a note',
  noteTooLong: 'A note holds {{maxLength}} characters. Remove {{count}}.',
  weightErrors: {
    notNumber: 'Enter the weight as a number, such as {{example}}.',
    outOfRange: 'Enter a weight between {{min}} and {{max}}.',
  },
  advice: {
    attempt:
      'A cat that tries but cannot pee needs urgent care. Please call your vet now.',
    blood: 'Blood needs a vet’s attention. Please call your vet today.',
    red: 'A red color needs a vet’s attention. Please call your vet today.',
    black: 'A black color needs a vet’s attention. Please call your vet today.',
  },
  deleteTitle: 'Delete this entry?',
  deleteMessage: 'This cannot be undone.',
  deleteConfirm: 'Delete entry',

  catUnknown: 'Cat unknown',
  anUnknownCat: 'an unknown cat',
  unknownCatHint: 'This entry resets no timer until you assign it to a cat.',
  unknownCatShared:
    '$t(entry.unknownCatHint) It is shared with your household.',

  loggedBy: 'Logged by {{name}}',
  you: 'you',
  formerMember: 'a former member',
  notShared: 'Could not be shared',
  duplicateTitle: 'Already logged?',
  duplicateMessage: '{{kind}} was also logged at {{time}} by {{name}}.',
  undoMine: 'Undo mine',
};

export const photo = {
  title: 'Photo',
  add: 'Add a photo',
  open: 'Open photo',
  take: 'Take a photo',
  choose: 'Choose a photo',
  remove: 'Remove photo',
  removeTitle: 'Remove this photo?',
  removeMessage: 'It is deleted from Pawtally and its backup. The entry stays.',
  removeConfirm: 'Remove',
  emptyTitle: 'No photo yet',
  emptyMessage:
    'A photo can show your vet what words cannot. Only you can see it.',
  missingTitle: 'This photo is not on this phone',
  missingMessage:
    'Photos are private to the account that took them. If it is yours and was backed up, it appears once you are signed in and online.',
  failed: 'The photo could not be saved. Your phone may be full.',
};

export const notification = {
  title: 'No pee logged for {{name}} in 24 hours',
  body: 'Check the litter box. If your cat has not peed, call your vet now.',
  sharedBody:
    '$t(notification.body) This phone last synced with your household on {{date}} at {{time}}.',
  logPee: 'Log a pee',
  unsavedTitle: 'That pee could not be saved',
  unsavedBody: 'Your phone may be full. Open Pawtally to check the log.',
  channelName: 'Pee notifications',
};

export const symptoms = {
  blood: 'Blood',
  attempt: 'Tried, nothing came out',
  vomit: 'Vomit',
  diarrhea: 'Diarrhea',
  constipation: 'Constipation',
  red: 'Red color',
  black: 'Black color',
  dark: 'Dark color',
};
