const query = new URLSearchParams(window.location.search);

export const phoneId = query.get('phone') ?? '1';
export const serverUrl = `http://127.0.0.1:${Number(query.get('serverPort') ?? 3000)}`;

const getKey = name => `phone-${phoneId}/${name}`;

/** Reads a value that this preview phone keeps across reloads, or null. */
export const readSetting = name =>
  JSON.parse(localStorage.getItem(getKey(name)));

export const writeSetting = (name, value) =>
  localStorage.setItem(getKey(name), JSON.stringify(value));
