import {createInstance} from 'i18next';
import * as english from './english';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: {...english}}},
  // No text goes into HTML, where escaping would be needed.
  interpolation: {escapeValue: false},
});

export const {t} = i18n;
