import {createEmitter} from './emitter.js';

export const createFakeAppState = () => {
  const {subscribe, emit} = createEmitter();
  let isForeground = true;
  return {
    subscribe,
    isForeground: () => isForeground,
    setForeground: value => {
      isForeground = value;
      emit(value);
    },
  };
};

export const createFakeNetworkStatus = () => {
  const {subscribe, emit} = createEmitter();
  let isConnected = true;
  return {
    subscribe: listener => {
      listener(isConnected);
      return subscribe(listener);
    },
    isConnected: () => isConnected,
    setConnected: value => {
      isConnected = value;
      emit(value);
    },
  };
};

export const createFakeLocalization = () => {
  let region = {
    uses24HourClock: false,
    isDayBeforeMonth: false,
    firstWeekday: 0,
    weightUnit: 'kg',
    decimalSeparator: '.',
    paperSize: 'a4',
  };
  return {
    getRegion: () => region,
    setRegion: fields => {
      region = {...region, ...fields};
    },
  };
};

export const createFakeVibration = () => {
  const vibration = {
    vibrationCount: 0,
    vibrate: () => {
      vibration.vibrationCount += 1;
    },
  };
  return vibration;
};

export const createFakeClipboard = () => {
  const clipboard = {
    text: null,
    copyText: text => {
      clipboard.text = text;
    },
  };
  return clipboard;
};

export const createFakeLinks = () => {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async url => {
      openedUrls.push(url);
    },
  };
};
