import {startStore} from '../../support/phone';

const hangForever = () => new Promise(() => {});

/**
 * Starts a store that can be killed as a process is: from then on it reaches
 * neither storage nor the server. It dies by itself at write `fatalWriteNumber`.
 */
export const startKillableStore = async (
  services,
  fatalWriteNumber = Infinity,
) => {
  let isAlive = true;
  let writeCount = 0;

  const guardService = service =>
    Object.fromEntries(
      Object.keys(service).map(name => [
        name,
        (...parameters) =>
          isAlive ? service[name](...parameters) : hangForever(),
      ]),
    );
  const storage = guardService(services.storage);
  const setMany = rows => {
    writeCount += 1;
    isAlive &&= writeCount < fatalWriteNumber;
    return storage.setMany(rows);
  };

  const phone = await startStore({
    ...services,
    apiClient: guardService(services.apiClient),
    storage: {...storage, setMany},
  });
  return {
    ...phone,
    isAlive: () => isAlive,
    kill: () => {
      isAlive = false;
      phone.stop();
    },
  };
};
