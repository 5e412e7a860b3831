import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createTokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const tokenStore = createTokenStore(AsyncStorage);

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('createTokenStore', () => {
  it('writes a token that stays readable while the phone is locked', async () => {
    await tokenStore.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('reads a token that this installation wrote', async () => {
    await tokenStore.writeToken('token');

    expect(await tokenStore.readToken()).toBe('token');
  });

  it('discards a token that an earlier installation left in the keychain', async () => {
    expect(await tokenStore.readToken()).toBeNull();
    expect(SecureStore.deleteItemAsync).toHaveBeenCalled();
  });

  it('stays signed out when the keychain ignores the deletion', async () => {
    await tokenStore.writeToken('token');

    await tokenStore.deleteToken();

    expect(await tokenStore.readToken()).toBeNull();
  });

  it('treats a read error as signed out on Android, and rejects on iOS', async () => {
    const readError = new Error('Read failed');
    await tokenStore.writeToken('token');
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(readError);

    const outcome = await tokenStore.readToken().catch((error) => error);

    expect(outcome).toBe(Platform.OS === 'android' ? null : readError);
  });
});
