import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Networking } from 'react-native';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// Jest provides Node's classes. A device has React Native's, which axios detects when it loads.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const loadNativeClass = (path) => jest.requireActual(`react-native/Libraries/${path}`).default;
Object.assign(globalThis, {
  Blob: loadNativeClass('Blob/Blob'),
  FormData: installFormDataPatch(loadNativeClass('Network/FormData')),
  XMLHttpRequest: loadNativeClass('Network/XMLHttpRequest'),
});
const { importProperties } = jest.requireActual('@/api');
const { createApiClient } = jest.requireActual('@/core/transport/apiClient');

const ASSET = { uri: 'file:///cache/1.csv', name: 'homes.csv', size: 120, mimeType: 'text/csv' };

/** Returns what the native networking module receives for an upload of `asset`. */
async function uploadPickedAsset(asset) {
  const sendRequest = jest.spyOn(Networking, 'sendRequest').mockClear().mockImplementation();
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const { formPart } = await documentPicker.pickSpreadsheet();
  const client = createApiClient({ apiUrl: 'https://gable.test', token: 'the-token' });

  void importProperties({ client, body: { file: formPart } });

  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  const [, , , headers, formData] = sendRequest.mock.calls[0];
  return { headers, parts: formData.getParts() };
}

it('uploads a picked file by its URI and name', async () => {
  const { parts } = await uploadPickedAsset(ASSET);

  expect(parts).toMatchObject([
    {
      uri: ASSET.uri,
      headers: { 'content-disposition': 'form-data; name="file"; filename="homes.csv"' },
    },
  ]);
});

it('leaves the multipart content type to the native module', async () => {
  const { headers } = await uploadPickedAsset(ASSET);

  expect(Object.keys(headers).sort()).toEqual(['accept', 'authorization']);
});

it('gives a file of unknown type the content type that Android requires', async () => {
  const { parts } = await uploadPickedAsset({ ...ASSET, mimeType: undefined });

  expect(parts[0].headers['content-type']).toBe('application/octet-stream');
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});
