import { beforeEach, expect, it, vi } from 'vitest';
import { createPhotoFiles } from './photoFiles';

const upload = vi.hoisted(() => vi.fn());
vi.mock('expo-file-system', () => ({
  Directory: class {},
  File: class {
    upload = upload;
  },
  Paths: { availableDiskSpace: 10 },
  UploadType: { MULTIPART: 1 },
}));

const headers = { authorization: 'Bearer token' };
const files = createPhotoFiles({
  serverUrl: 'https://fairpenny.example',
  authorized: (send) => send(headers),
});
const send = (control = {}) => files.upload('receipt.jpg', { groupId: 'g', photoId: 'p' }, control);

beforeEach(() => void upload.mockReset());

it("sends a phone's file as multipart, with the session and progress", async () => {
  const onProgress = vi.fn();
  upload.mockImplementation(async (_, options) => {
    options.onProgress({ bytesSent: 1, totalBytes: 4 });
    return { status: 200, body: '{"storageKey":"key"}' };
  });
  await send({ onProgress });
  expect(upload.mock.calls).toMatchObject([
    ['https://fairpenny.example/photos?groupId=g&photoId=p', { uploadType: 1, fieldName: 'file', headers }],
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it.each([
  ['{"error":{"code":"storage_full","params":{"limit":5}}}', { code: 'storage_full', params: { limit: 5 } }],
  ['{"error":{"code":"unauthorized"}}', { code: 'unauthorized' }],
  ['<h1>Welcome to the hotel network</h1>', { code: 'unreachable' }],
  ['{}', { code: 'unreachable' }],
])('does not take %s for success', async (body, error) => {
  upload.mockResolvedValue({ body });
  await expect(send()).rejects.toMatchObject(error);
});

it('says so when the phone is full', async () => {
  await expect(files.write('receipt.jpg', new Uint8Array(11))).rejects.toMatchObject({ code: 'device_full' });
});
