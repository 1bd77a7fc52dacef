import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { FilesAdapter, LocalFile } from '@/adapters/files';
import {
  createImport,
  previewImport,
  type BodyCreateImport,
  type ColumnAssignment,
  type ImportOptions,
} from '@/api';
import { useAccount } from '@/services/account/account-context';
import { syncFilledBinder } from '@/services/binder/binder-sync';
import { ApiError } from '@/services/http/api-error';

const MAX_FILE_MEGABYTES = 10;
const UPLOAD_TIMEOUT_MS = 120_000;

async function buildUpload(files: FilesAdapter, file: LocalFile, options: ImportOptions) {
  if ((file.size ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ApiError('import_file_too_large', 413, { maxMegabytes: MAX_FILE_MEGABYTES });
  }
  const formData = await files.createFormData('file', file);
  formData.append('options', JSON.stringify(options));
  return {
    // The generated type requires a body, which `bodySerializer` replaces.
    body: {} as BodyCreateImport,
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

export function useImportPreview(file: LocalFile, selectionId: number, columns?: ColumnAssignment) {
  const { files } = useAccount().adapters;
  return useQuery({
    queryKey: ['import-preview', selectionId, columns],
    queryFn: async ({ signal }) =>
      (await previewImport({ ...(await buildUpload(files, file, { columns })), signal })).data,
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    meta: { persist: false },
  });
}

/** Every attempt of one hook instance has the same key, so a retry adds nothing twice. */
export function useCreateImport(file: LocalFile) {
  const account = useAccount();
  const [idempotencyKey] = useState(randomUUID);
  return useMutation({
    async mutationFn(options: ImportOptions) {
      const upload = await buildUpload(account.adapters.files, file, options);
      return (await createImport({ ...upload, headers: { 'Idempotency-Key': idempotencyKey } }))
        .data;
    },
    onSuccess: () => void syncFilledBinder(account),
  });
}
