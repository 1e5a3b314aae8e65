import {createDeferred} from '../../support/phone';
import {actAndFlush} from '../../support/renderApp';

/** Delays every read of `storageKey` until the returned function is called. */
export const delayRead = ({storage}, storageKey) => {
  const {getMany} = storage;
  const deferred = createDeferred();
  storage.getMany = async keys => {
    if (keys.includes(storageKey)) {
      await deferred.promise;
    }
    return getMany(keys);
  };
  return () => actAndFlush(deferred.resolve);
};
