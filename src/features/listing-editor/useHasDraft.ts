import { useDraftStore } from './draftStore';

export function useHasDraft(): boolean {
  return useDraftStore((state) => state.draft !== null);
}
