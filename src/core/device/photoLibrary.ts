import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import type { LibraryImage } from './captureAdapters';

/** EXIF times have the form `2027:01:09 14:30:00`, and are local unless an offset is present. */
function parseCaptureTime(exif: ImagePickerAsset['exif']): Date | null {
  if (typeof exif?.DateTimeOriginal !== 'string') {
    return null;
  }
  const localTime = exif.DateTimeOriginal.replace(/^(\d{4}):(\d{2}):/, '$1-$2-');
  const takenAt = parseISO(`${localTime}${exif.OffsetTimeOriginal ?? ''}`);
  return isValid(takenAt) ? takenAt : null;
}

/** The system picker runs outside the app, so it needs no permission request. */
export async function pickLibraryImage(): Promise<LibraryImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true });
  const asset = assets?.[0];
  if (asset === undefined) {
    return null;
  }
  const { uri, width, height, exif } = asset;
  return { uri, width, height, takenAt: parseCaptureTime(exif) };
}
