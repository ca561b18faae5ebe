import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { uploadPhoto } from '@/api/media';
import { useIsOnline } from '@/lib/useIsOnline';
import { useServices } from '@/services/ServicesContext';

import { type EditorPhoto, getPhotoKey } from './formValues';
import { deletePhotoFiles } from './photoFiles';
import type { ListingForm } from './useListingForm';

export interface UploadState {
  progress: number;
  error?: unknown;
}

export interface PhotoUploads {
  /** The latest upload of each photo on this device, by file name. */
  states: Partial<Record<string, UploadState>>;
  addPhoto: (fileName: string) => void;
  retryPhoto: (photo: EditorPhoto) => void;
  movePhoto: (photo: EditorPhoto, toIndex: number) => void;
  removePhoto: (photo: EditorPhoto) => void;
  /** Uploads what is missing and returns every URL in order. Rejects with `PhotoUploadError`. */
  finishUploads: () => Promise<string[]>;
  /** Makes the next `finishUploads` send the photos on this device again. */
  forgetUploads: () => void;
}

export class PhotoUploadError extends Error {}

interface UploadRequest {
  url: Promise<string>;
  controller: AbortController;
}

/** Edits the form's `photos` and uploads each one as soon as there is a network. */
export function usePhotoUploads({ getValues, setValue, clearErrors }: ListingForm): PhotoUploads {
  const { photoStore } = useServices();
  const isOnline = useIsOnline();
  const [states, setStates] = useState<PhotoUploads['states']>({});
  const requestsRef = useRef(new Map<string, UploadRequest>());

  function updatePhotos(update: (photos: EditorPhoto[]) => EditorPhoto[]): void {
    setValue('photos', update(getValues('photos')), { shouldDirty: true });
  }

  async function sendPhoto(fileName: string, signal: AbortSignal): Promise<string> {
    const setState = (state: UploadState): void =>
      setStates((current) => ({ ...current, [fileName]: state }));

    setState({ progress: 0 });
    try {
      const onProgress = (progress: number): void => setState({ progress });
      const { url } = await uploadPhoto(photoStore, fileName, 'listing', { onProgress, signal });
      updatePhotos((photos) =>
        photos.map((photo) => (photo.fileName === fileName ? { fileName, url } : photo)),
      );
      return url;
    } catch (error) {
      setState({ progress: 0, error });
      throw new PhotoUploadError(`The upload of ${fileName} failed.`, { cause: error });
    } finally {
      requestsRef.current.delete(fileName);
    }
  }

  /** Joins the photo's running upload, or starts one. */
  async function resolveUrl({ fileName, url }: EditorPhoto): Promise<string> {
    if (fileName === null) return url;
    if (url !== null) return url;

    let request = requestsRef.current.get(fileName);
    if (!request) {
      const controller = new AbortController();
      request = { controller, url: sendPhoto(fileName, controller.signal) };
      requestsRef.current.set(fileName, request);
    }
    return request.url;
  }

  /** A failure is reported through `states`. */
  function startUploads(photos: EditorPhoto[]): void {
    void Promise.allSettled(photos.map(resolveUrl));
  }

  const resumeUploads = useEffectEvent(() => startUploads(getValues('photos')));
  useEffect(() => {
    if (isOnline) resumeUploads();
  }, [isOnline]);

  useEffect(() => {
    const requests = requestsRef.current;
    return () => requests.forEach(({ controller }) => controller.abort());
  }, []);

  const omitPhoto = (photos: EditorPhoto[], photo: EditorPhoto): EditorPhoto[] =>
    photos.filter((other) => getPhotoKey(other) !== getPhotoKey(photo));

  return {
    states,
    addPhoto: (fileName) => {
      const photo = { fileName, url: null };
      updatePhotos((photos) => [...photos, photo]);
      clearErrors('photos');
      startUploads([photo]);
    },
    retryPhoto: (photo) => startUploads([photo]),
    movePhoto: (photo, toIndex) =>
      updatePhotos((photos) => {
        const reordered = omitPhoto(photos, photo);
        reordered.splice(toIndex, 0, photo);
        return reordered;
      }),
    removePhoto: (photo) => {
      requestsRef.current.get(getPhotoKey(photo))?.controller.abort();
      updatePhotos((photos) => omitPhoto(photos, photo));
      deletePhotoFiles(photoStore, [photo]);
    },
    finishUploads: () => Promise.all(getValues('photos').map(resolveUrl)),
    forgetUploads: () =>
      updatePhotos((photos) =>
        photos.map((photo) => (photo.fileName === null ? photo : { ...photo, url: null })),
      ),
  };
}
