import * as ImagePicker from 'expo-image-picker';

import type { LocalPhoto, PhotoPicker } from '@/services/photoPicker';

import { toPermissionStatus } from './toPermissionStatus';

export const expoPhotoPicker: PhotoPicker = {
  async pickFromLibrary(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Some Android gallery apps ignore `selectionLimit`.
    return toLocalPhotos(result).slice(0, maxCount);
  },

  async requestCameraPermission() {
    return toPermissionStatus(await ImagePicker.requestCameraPermissionsAsync());
  },

  async takePhoto() {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return toLocalPhotos(result)[0] ?? null;
  },
};

function toLocalPhotos({ assets }: ImagePicker.ImagePickerResult): LocalPhoto[] {
  return assets?.map(({ uri, width, height }) => ({ uri, width, height })) ?? [];
}
