import { create } from 'zustand';

/** The uploaded fraction, from 0 to 1, by the client ID of each photo that is being uploaded. */
const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function setUploadProgress(clientId: string, progress: number | undefined): void {
  useUploadProgressStore.setState({ [clientId]: progress });
}

export function useUploadProgress(clientId: string): number | undefined {
  return useUploadProgressStore((state) => state[clientId]);
}
