import { NetworkError } from './errors';
import { REQUEST_TIMEOUT_MS } from './http';
import { uploadMedia } from './media';
import { useTokens } from './tokens';

import type { FileUploadRequest, Images } from '@/platform/interfaces/images';
import { configureServices, getServices } from '@/platform/services';
import { useConnection } from '@/store/connection';

const UPLOAD = { key: 'key', uri: 'file:///old-container/photo.jpg' };
const CREATED = { status: 201, body: '{"key":"key"}' };
const uploadFile = jest.fn<ReturnType<Images['uploadFile']>, [string, FileUploadRequest]>();
const findFileUri = jest.fn<string | null, [string]>();

/** Starts an upload that ends only when it is aborted. */
function startEndlessUpload() {
  uploadFile.mockImplementation(
    (_uri, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const result = uploadMedia('family', UPLOAD).catch((error: unknown) => error);
  return { result, request: uploadFile.mock.calls[0]![1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  uploadFile.mockReset().mockResolvedValue(CREATED);
  findFileUri.mockReturnValue('file:///new-container/photo.jpg');
  const services = getServices();
  configureServices({ ...services, images: { ...services.images, uploadFile, findFileUri } });
  useConnection.setState({ isConnected: true });
  useTokens.setState({ tokens: { access_token: 'access', refresh_token: 'refresh' } });
});

afterEach(() => jest.useRealTimers());

test('the file is sent from its current location, with its key and family', async () => {
  await uploadMedia('family', UPLOAD);

  expect(uploadFile).toHaveBeenCalledWith(
    'file:///new-container/photo.jpg',
    expect.objectContaining({ fields: { key: 'key', family_id: 'family' } }),
  );
});

test('an upload fails at once while offline', async () => {
  useConnection.setState({ isConnected: false });

  await expect(uploadMedia('family', UPLOAD)).rejects.toBeInstanceOf(NetworkError);
  expect(uploadFile).not.toHaveBeenCalled();
});

test('a stalled upload times out', async () => {
  const { result } = startEndlessUpload();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(NetworkError);
});

test('a slow upload that makes progress does not time out', () => {
  const { request } = startEndlessUpload();

  for (let step = 0; step < 10; step++) {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    request.onProgress();
  }

  expect(request.signal.aborted).toBe(false);
});

test('a refusal carries the server’s message', async () => {
  const body = { code: 'invalid_image', message: 'Not a photo.' };
  uploadFile.mockResolvedValue({ status: 400, body: JSON.stringify(body) });

  await expect(uploadMedia('family', UPLOAD)).rejects.toMatchObject({ status: 400, body });
});

test('a missing file does not hold up the queue', async () => {
  findFileUri.mockReturnValue(null);

  await expect(uploadMedia('family', UPLOAD)).resolves.toBeUndefined();
  expect(uploadFile).not.toHaveBeenCalled();
});
