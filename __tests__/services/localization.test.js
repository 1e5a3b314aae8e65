import * as localize from 'react-native-localize';
import {createLocalization} from '../../src/services/localization';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getNumberFormatSettings: jest.fn(),
  uses24HourClock: jest.fn(),
  usesMetricSystem: jest.fn(),
}));

const getRegion = ({country, is24Hour, isMetric, decimalSeparator}) => {
  localize.getCountry.mockReturnValue(country);
  localize.uses24HourClock.mockReturnValue(is24Hour);
  localize.usesMetricSystem.mockReturnValue(isMetric);
  localize.getNumberFormatSettings.mockReturnValue({decimalSeparator});
  return createLocalization().getRegion();
};

test('a phone in the United States', () => {
  expect(
    getRegion({
      country: 'US',
      is24Hour: false,
      isMetric: false,
      decimalSeparator: '.',
    }),
  ).toEqual({
    uses24HourClock: false,
    isDayBeforeMonth: false,
    firstWeekday: 0,
    weightUnit: 'lb',
    decimalSeparator: '.',
    paperSize: 'letter',
  });
});

test('a phone in Germany', () => {
  expect(
    getRegion({
      country: 'DE',
      is24Hour: true,
      isMetric: true,
      decimalSeparator: ',',
    }),
  ).toEqual({
    uses24HourClock: true,
    isDayBeforeMonth: true,
    firstWeekday: 1,
    weightUnit: 'kg',
    decimalSeparator: ',',
    paperSize: 'a4',
  });
});

test('the week starts on Saturday in Egypt', () => {
  expect(getRegion({country: 'EG'}).firstWeekday).toBe(6);
});
