import axios from 'axios';
import {createApiError} from './serviceError';

const TIMEOUT_MS = 15_000;
// Keeps String.fromCharCode below the engine's limit on argument count.
const DECODE_CHUNK_BYTES = 8192;

export const decodeBinaryString = arrayBuffer => {
  const bytes = new Uint8Array(arrayBuffer);
  let text = '';
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + DECODE_CHUNK_BYTES);
    text += String.fromCharCode.apply(null, chunk);
  }
  return text;
};

// A request for bytes receives its JSON error as bytes too.
const parseErrorBody = ({config, data}) => {
  if (config.responseType !== 'arraybuffer') {
    return data;
  }
  try {
    return JSON.parse(decodeBinaryString(data));
  } catch {
    return null;
  }
};

const createResponseError = (response, requestLine) => {
  const {status} = response;
  const body = parseErrorBody(response);
  if (body?.statusCode === status && typeof body.code === 'string') {
    return createApiError(body.code, status, body.message);
  }
  return createApiError(
    'SERVER_ERROR',
    status,
    `${requestLine} received an unexpected response with status ${status}`,
  );
};

export const createHttpClient = ({baseUrl, adapter}) => {
  const instance = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    validateStatus: null,
  });

  // A captive portal answers any request with status 200, so each request
  // states in `isSuccess` what its own response looks like.
  const sendRequest = async ({isSuccess, ...config}) => {
    const requestLine = `${config.method} ${config.url}`;
    const response = await instance.request(config).catch(error => {
      // The axios error holds the request's token, so it is not kept as a cause.
      throw createApiError(
        error.code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK_ERROR',
        null,
        `${requestLine} failed: ${error.message}`,
      );
    });
    if (response.status >= 300 || !isSuccess(response)) {
      throw createResponseError(response, requestLine);
    }
    return response.status === 204 ? undefined : response.data;
  };

  return {sendRequest, getUrl: url => instance.getUri({url})};
};

export const isNoContent = response => response.status === 204;

export const hasField = name => response => response.data?.[name] !== undefined;

export const isJpeg = response =>
  response.headers['content-type'] === 'image/jpeg';
