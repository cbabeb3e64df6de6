import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));

test('reads the text', async () => {
  getStringAsync.mockResolvedValue('diff all');
  expect(await clipboard.getText()).toBe('diff all');
});

test('writes the text', async () => {
  await clipboard.setText('set roll_expo = 54');
  expect(setStringAsync).toHaveBeenCalledWith('set roll_expo = 54');
});
