import {clockRead, regionRead} from './runtimeSlice';

/** Brings the store's time up to date and returns `{now, utcOffsetMinutes}`. */
export const readClock =
  () =>
  (dispatch, getState, {clock}) => {
    const now = clock.getNow();
    const reading = {now, utcOffsetMinutes: clock.getUtcOffsetMinutes(now)};
    dispatch(clockRead(reading));
    return reading;
  };

export const readDeviceState =
  () =>
  (dispatch, getState, {localization}) => {
    dispatch(regionRead(localization.getRegion()));
    dispatch(readClock());
  };
