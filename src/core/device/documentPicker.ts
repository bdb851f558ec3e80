import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './sharedAdapters';

// Android and Windows report a CSV file under the second and third types.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/**
 * The generated client serializes any form value that is not a Blob as JSON, and React Native's
 * FormData reads a file only from a `uri` property. An empty Blob with a `uri` satisfies both.
 */
function createNativeFormPart({ uri, name, mimeType }: DocumentPickerAsset): Blob {
  const blob = new Blob([], { type: mimeType ?? 'application/octet-stream' });
  return Object.assign(blob, { uri, name });
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, base64: false });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    return {
      name: asset.name,
      byteCount: asset.size ?? 0,
      formPart: asset.file ?? createNativeFormPart(asset),
    };
  },
};
