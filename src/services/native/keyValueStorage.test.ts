import { NativeModules } from 'react-native';

import { keyValueStorage } from './keyValueStorage';

jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNAsyncStorage = {
    getValues: jest.fn(),
    setValues: jest.fn(),
    removeValues: jest.fn(),
    getKeys: jest.fn(),
  };
  return reactNative;
});

const { getValues, setValues, removeValues, getKeys } = NativeModules.RNAsyncStorage;

it('reads values from the named database', async () => {
  getValues.mockResolvedValue([{ key: 'profile', value: '{}' }]);
  expect(await keyValueStorage.getMany(['profile'])).toEqual({ profile: '{}' });
  expect(getValues).toHaveBeenCalledWith('alongside', ['profile']);
});

it('returns null for a key that the database omits', async () => {
  getValues.mockResolvedValue([]);
  expect(await keyValueStorage.getMany(['profile'])).toEqual({ profile: null });
});

it('writes all entries in one native call', async () => {
  await keyValueStorage.setMany({ profile: '{}', favourites: '[]' });
  const expectedEntries = [
    { key: 'profile', value: '{}' },
    { key: 'favourites', value: '[]' },
  ];
  expect(setValues.mock.calls).toEqual([['alongside', expectedEntries]]);
});

it('removes all keys in one native call', async () => {
  await keyValueStorage.removeMany(['profile', 'favourites']);
  expect(removeValues.mock.calls).toEqual([['alongside', ['profile', 'favourites']]]);
});

it('lists the keys of the named database', async () => {
  getKeys.mockResolvedValue(['profile']);
  expect(await keyValueStorage.getAllKeys()).toEqual(['profile']);
  expect(getKeys).toHaveBeenCalledWith('alongside');
});
