import {
  getCountry,
  getNumberFormatSettings,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import {getWeekStartByRegion} from 'weekstart';

// The `paperSize` element of Unicode CLDR's supplemental data.
const LETTER_PAPER_COUNTRIES =
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// react-native-localize reports no date order. These write month/day/year or
// year/month/day.
const MONTH_FIRST_COUNTRIES =
  'AS BT CA CN GU HU JP KP KR LT MH MN MP NP PH PR TW UM US VI'.split(' ');

export const createLocalization = () => ({
  getRegion: () => {
    const country = getCountry();
    return {
      uses24HourClock: uses24HourClock(),
      isDayBeforeMonth: !MONTH_FIRST_COUNTRIES.includes(country),
      firstWeekday: getWeekStartByRegion(country),
      weightUnit: usesMetricSystem() ? 'kg' : 'lb',
      decimalSeparator: getNumberFormatSettings().decimalSeparator,
      paperSize: LETTER_PAPER_COUNTRIES.includes(country) ? 'letter' : 'a4',
    };
  },
});
