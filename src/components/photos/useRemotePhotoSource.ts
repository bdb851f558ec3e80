import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import type { GetPhotoData } from '@/api';
import { useActiveSession } from '@/hooks/useActiveSession';

export type PhotoSize = 'full' | 'thumbnail';

/** The result is memoised because expo-image fetches again for each new source object. */
export function useRemotePhotoSource(
  remoteKey: string | null | undefined,
  size: PhotoSize,
): ImageSource | null {
  const { client, authHeaders } = useActiveSession().connection;
  return useMemo(() => {
    if (!remoteKey) {
      return null;
    }
    const uri = client.buildUrl<GetPhotoData>({
      url: '/photos/{key}',
      path: { key: remoteKey },
      query: { size },
    });
    // With `headers`, even empty ones, expo-image on the web bypasses lazy loading.
    return Object.keys(authHeaders).length > 0 ? { uri, headers: authHeaders } : { uri };
  }, [client, authHeaders, remoteKey, size]);
}
