import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import {createStorage} from '../../src/services/storage';
import {createTokenStorage} from '../../src/services/tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: jest.fn(async key => items.get(key)),
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => {
      if (!items.delete(key)) {
        throw new Error('An error occured while removing value');
      }
    },
  };
});

describe('storage', () => {
  test('reads a key that the database omits as null', async () => {
    createAsyncStorage.mockReturnValue({getMany: async () => ({cats: '[]'})});

    expect(await createStorage().getMany(['cats', 'photos'])).toEqual({
      cats: '[]',
      photos: null,
    });
  });

  test('writes several keys in one transaction of a named database', async () => {
    const setMany = jest.fn();
    createAsyncStorage.mockReturnValue({setMany});

    await createStorage().setMany({cats: '[]', photos: '{}'});

    expect(createAsyncStorage).toHaveBeenLastCalledWith('pawtally');
    expect(setMany.mock.calls).toEqual([[{cats: '[]', photos: '{}'}]]);
  });
});

describe('token storage', () => {
  const tokenStorage = createTokenStorage();
  const tokens = {accessToken: 'access', refreshToken: 'refresh'};

  test('reads what it wrote', async () => {
    await tokenStorage.writeTokens(tokens);

    expect(await tokenStorage.readTokens()).toEqual(tokens);
  });

  test('can be cleared twice', async () => {
    await tokenStorage.writeTokens(tokens);

    await tokenStorage.clearTokens();
    await tokenStorage.clearTokens();

    expect(await tokenStorage.readTokens()).toBeNull();
  });

  test('rejects while the keychain is locked', async () => {
    EncryptedStorage.getItem.mockRejectedValueOnce(new Error('locked'));

    await expect(tokenStorage.readTokens()).rejects.toThrow('locked');
  });
});
