export const VISIT_KINDS = ['pee', 'poop', 'both', 'attempt', 'symptom'];
export const VOLUMES = ['low', 'normal', 'high'];
export const COLORS = ['yellow', 'dark', 'brown', 'red', 'black'];
export const CONDITIONS = ['diarrhea', 'constipation', 'blood', 'vomit'];

export const MAX_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 280;
export const MIN_WEIGHT_GRAMS = 50;
export const MAX_WEIGHT_GRAMS = 25_000;
export const MAX_HOUSEHOLD_MEMBERS = 6;
export const INVITE_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;

export const PRODUCT_IDS = {
  monthly: 'com.pawtally.monthly',
  yearly: 'com.pawtally.yearly',
};

export const countCodePoints = text => [...text].length;

export const normalizeInviteCode = text =>
  text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
