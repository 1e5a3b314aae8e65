import {t} from '../../languages/i18n';
import {DAY_MS} from '../time';

// Everything but ASCII letters and digits and the blocks of other scripts. That
// covers path separators, control characters, direction overrides and emoji.
const UNSAFE_PATTERN = /[^A-Za-z0-9\u00C0-\u1FFF\u2C00-\u2DFF\u3005-\uD7FF]+/;

const formatIsoDate = day => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const getReportFileName = ({cat, range}) => {
  const words = cat.name.normalize('NFC').split(UNSAFE_PATTERN).filter(Boolean);
  return t('report.fileName', {
    name: words.join('-') || t('entry.cat'),
    firstDate: formatIsoDate(range.firstDay),
    lastDate: formatIsoDate(range.lastDay),
  });
};
