import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters-context';
import type { Photo } from '@/adapters/photos';
import type { ScanMode } from '@/api';

// Enough for the collector number of each card to stay legible.
const MAX_SIDE_PIXELS: Record<ScanMode, number> = { single: 1400, page: 2200 };

/** Opens the camera or the photo library. `data.status` tells when the camera is denied. */
export function usePhotoSource(mode: ScanMode, onPhoto: (photo: Photo) => void) {
  const { photos } = useAdapters();
  return useMutation({
    mutationFn: (source: 'camera' | 'library') =>
      source === 'camera'
        ? photos.capturePhoto(MAX_SIDE_PIXELS[mode])
        : photos.pickPhoto(MAX_SIDE_PIXELS[mode]),
    onSuccess(result) {
      if (result.status === 'selected') onPhoto(result.photo);
    },
  });
}
