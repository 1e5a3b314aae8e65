import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import {getWeekStartByRegion} from 'weekstart';

// The `paperSize` element of Unicode CLDR's supplemental data.
const LETTER_PAPER_COUNTRIES =
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const isDayBeforeMonth = locale => {
  const text = new Intl.DateTimeFormat(`${locale}-u-ca-gregory-nu-latn`, {
    day: 'numeric',
    month: 'numeric',
    timeZone: 'UTC',
  }).format(Date.UTC(2000, 10, 22));
  return text.indexOf('22') < text.indexOf('11');
};

export const createLocalization = () => ({
  getRegion: () => {
    // The region is a setting of its own, and can differ from the language's.
    const country = getCountry();
    const [{languageCode}] = getLocales();
    return {
      uses24HourClock: uses24HourClock(),
      isDayBeforeMonth: isDayBeforeMonth(`${languageCode}-${country}`),
      firstWeekday: getWeekStartByRegion(country),
      weightUnit: usesMetricSystem() ? 'kg' : 'lb',
      decimalSeparator: getNumberFormatSettings().decimalSeparator,
      paperSize: LETTER_PAPER_COUNTRIES.includes(country) ? 'letter' : 'a4',
    };
  },
});
