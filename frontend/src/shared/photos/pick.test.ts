import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { expect, it, vi } from 'vitest';
import { PICKERS } from './pick';

vi.mock('expo-document-picker', () => ({}));
vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));

it('reports a denied camera without opening it', async () => {
  expect(await PICKERS.camera(10)).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('tells a denied library from one that the user backed out of', async () => {
  launchImageLibraryAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await PICKERS.library(10)).toBe('denied');
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await PICKERS.library(10)).toEqual([]);
});
