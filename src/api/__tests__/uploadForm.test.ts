import { createFixedCredentials } from '../../../dev/fakeApi';
import { buildRunUpload } from '../../../dev/testing/runUploads';
import { createHttpApi } from '../httpApi';
import type { RunUpload } from '../types';

// The phone's FormData, and the encoder that Expo's fetch applies to it.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const { normalizeBodyInitAsync } = jest.requireActual('expo/src/winter/fetch/RequestUtils');
const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.FormData = installFormDataPatch(NativeFormData);

async function encodeUpload(upload: RunUpload) {
  const fetch = jest.fn().mockResolvedValue(new Response('{}'));
  const platform = {
    apiUrl: 'https://api.example.com',
    transport: { fetch, openWebSocket: jest.fn() },
  };
  await createHttpApi(platform, createFixedCredentials('token')).uploadRun(upload);
  const { body } = await normalizeBodyInitAsync(fetch.mock.lastCall[1].body);
  return new TextDecoder().decode(body);
}

it('encodes the track as a JSON file part', async () => {
  const upload = buildRunUpload();

  expect(await encodeUpload(upload)).toContain(
    'name="track"; filename="track.json"\r\ncontent-type: application/json\r\n\r\n' +
      `${JSON.stringify(upload.track)}\r\n`,
  );
});

it('encodes text fields as UTF-8', async () => {
  const body = await encodeUpload(buildRunUpload({ name: 'Côte 🛹' }));

  expect(body).toContain('name="name"\r\n\r\nCôte 🛹\r\n');
});

it('keeps a zero and omits a null', async () => {
  const body = await encodeUpload(buildRunUpload({ utcOffsetMinutes: 0, spotName: null }));

  expect(body).toContain('name="utcOffsetMinutes"\r\n\r\n0\r\n');
  expect(body).not.toContain('spotName');
});
