import EncryptedStorage from 'react-native-encrypted-storage';

const TOKENS_KEY = 'tokens';

export const createTokenStorage = () => ({
  // A locked keychain rejects. That must not read as signed out.
  readTokens: async () => {
    const json = await EncryptedStorage.getItem(TOKENS_KEY);
    return json ? JSON.parse(json) : null;
  },
  writeTokens: async tokens => {
    await EncryptedStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  },
  clearTokens: async () => {
    // On iOS, removing an absent item rejects.
    if (await EncryptedStorage.getItem(TOKENS_KEY)) {
      await EncryptedStorage.removeItem(TOKENS_KEY);
    }
  },
});
