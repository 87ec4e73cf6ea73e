import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';
import {secureStorage} from '../../src/platform/secureStorage';

jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItem: jest.fn(),
}));

test('stores a value without biometric protection', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(setItem).toHaveBeenCalledWith(
    'token',
    'secret',
    expect.objectContaining({accessControl: 'none'}),
  );
});

test('returns the value of a stored item', async () => {
  getItem.mockResolvedValue({key: 'token', value: 'secret'});

  expect(await secureStorage.getItem('token')).toBe('secret');
});

test('returns null for a missing item', async () => {
  getItem.mockResolvedValue(null);

  expect(await secureStorage.getItem('token')).toBeNull();
});

test('does not report a read error as a missing item', async () => {
  getItem.mockRejectedValue(new Error('Keychain is locked'));

  await expect(secureStorage.getItem('token')).rejects.toThrow('locked');
});

test('removes an item', async () => {
  await secureStorage.removeItem('token');

  expect(deleteItem).toHaveBeenCalledWith(
    'token',
    expect.objectContaining({service: 'app.elakka'}),
  );
});
