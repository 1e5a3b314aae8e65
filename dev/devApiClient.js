import axios from 'axios';
import {createApiClient} from '../src/services/apiClient.js';

// Only React Native's network layer reads the file of a `{uri}` body.
const readBody = async data =>
  data?.uri ? (await fetch(data.uri)).arrayBuffer() : data;

/**
 * The app's API client over `fetch`, for the preview and for tests. Its
 * requests fail while the fake `networkStatus` is offline.
 */
export const createDevApiClient = ({baseUrl, tokenStorage, networkStatus}) =>
  createApiClient({
    baseUrl,
    tokenStorage,
    adapter: async config => {
      if (!networkStatus.isConnected()) {
        throw new Error('networkStatus is offline');
      }
      const data = await readBody(config.data);
      return axios.getAdapter('fetch', config)({...config, data});
    },
  });
