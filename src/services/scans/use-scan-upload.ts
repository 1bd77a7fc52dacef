import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import type { Photo } from '@/adapters/photos';
import { createScan, type BodyCreateScan, type ScanMode, type ScannedCard } from '@/api';

// The server waits up to 30 s for a worker, after an upload that can be as slow.
const SCAN_TIMEOUT_MS = 60_000;

export interface ScanRequest {
  photo: Photo;
  mode: ScanMode;
}

/** Uploads one photo at a time. A new upload, `cancel` and unmounting abort the current one. */
export function useScanUpload(onRecognized: (request: ScanRequest, cards: ScannedCard[]) => void) {
  const { files } = useAdapters();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn({ photo, mode }: ScanRequest) {
      controllerRef.current?.abort();
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);

      const formData = await files.createFormData('photo', photo);
      formData.append('mode', mode);
      const { data } = await createScan({
        // The generated serializer cannot encode React Native's file part, so `body` goes unused.
        body: {} as BodyCreateScan,
        bodySerializer: () => formData,
        signal: controller.signal,
        timeout: SCAN_TIMEOUT_MS,
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      });
      return data.cards;
    },
  });

  return {
    /** Undefined before the first upload, after `cancel`, and once cards are recognized. */
    request: mutation.variables,
    isPending: mutation.isPending,
    error: mutation.error,
    submittedAt: mutation.submittedAt,
    /** The uploaded fraction, from 0 to 1. */
    progress,
    start(request: ScanRequest) {
      mutation.mutate(request, {
        onSuccess(cards) {
          if (cards.length === 0) return;
          onRecognized(request, cards);
          mutation.reset();
        },
      });
    },
    cancel() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}

export type ScanUpload = ReturnType<typeof useScanUpload>;
