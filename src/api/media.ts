import type { PhotoStore } from '@/services/photoStore';

import { apiClient } from './client';
import type { Schemas } from './types';

interface UploadOptions {
  /** Receives the fraction of the file that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export async function uploadPhoto(
  photoStore: PhotoStore,
  fileName: string,
  purpose: NonNullable<Schemas['UploadRequest']['purpose']>,
  { onProgress, signal }: UploadOptions = {},
): Promise<Schemas['Photo']> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', await photoStore.createFilePart(fileName));

  const { data } = await apiClient.post<Schemas['Photo']>('/media', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    // A slow connection may need longer than the client's default timeout.
    timeout: 0,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return data;
}
