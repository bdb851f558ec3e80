import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';

import type { LocalPhoto } from '@/domain/localSurvey';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';

import { type PhotoSize, useRemotePhotoSource } from './useRemotePhotoSource';

/** Prefers this device's file, and uses the server's copy when there is none. */
export function useDevicePhotoSource(
  photo: Pick<LocalPhoto, 'localUri' | 'remoteKey'> | undefined,
  size: PhotoSize,
): ImageSource | null {
  const { storage } = useSurveyorServices();
  const localUri = photo?.localUri;
  const remoteSource = useRemotePhotoSource(photo?.remoteKey, size);
  const { data: localSource, isLoading } = useQuery({
    queryKey: ['photoFile', storage.userId, localUri],
    queryFn: localUri
      ? async () => {
          const uri = await storage.photoFiles.getDisplayUri(localUri);
          return uri === null ? null : { uri };
        }
      : skipToken,
    networkMode: 'always',
    staleTime: 'static',
    retry: false,
  });
  return isLoading ? null : (localSource ?? remoteSource);
}
