import {clockRead, regionRead} from './runtimeSlice';

export const getClockReading = clock => {
  const now = clock.getNow();
  return {now, utcOffsetMinutes: clock.getUtcOffsetMinutes(now)};
};

/** Brings the store's time up to date and returns `{now, utcOffsetMinutes}`. */
export const readClock =
  () =>
  (dispatch, getState, {clock}) =>
    dispatch(clockRead(getClockReading(clock))).payload;

export const readDeviceState =
  () =>
  (dispatch, getState, {localization}) => {
    dispatch(regionRead(localization.getRegion()));
    dispatch(readClock());
  };
