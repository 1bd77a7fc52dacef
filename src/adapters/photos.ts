import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile } from './files';

export interface Photo extends LocalFile {
  width: number;
  height: number;
}

export type PhotoResult = { status: 'selected'; photo: Photo } | { status: 'cancelled' | 'denied' };

/** A photo is re-encoded as a JPEG of at most `maxSidePixels`, which drops its EXIF position. */
export interface PhotosAdapter {
  capturePhoto(maxSidePixels: number): Promise<PhotoResult>;
  pickPhoto(maxSidePixels: number): Promise<PhotoResult>;
}

const JPEG_QUALITY = 0.88;

async function encodeSelection(
  selection: ImagePicker.ImagePickerResult,
  maxSidePixels: number,
): Promise<PhotoResult> {
  const asset = selection.assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxSidePixels) {
    context.resize(
      asset.width > asset.height ? { width: maxSidePixels } : { height: maxSidePixels },
    );
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // The decoded bitmaps take tens of megabytes of native memory until they are released.
  image.release();
  context.release();
  return {
    status: 'selected',
    photo: { uri, width, height, name: 'photo.jpg', mimeType: 'image/jpeg' },
  };
}

export const nativePhotos: PhotosAdapter = {
  async capturePhoto(maxSidePixels) {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return encodeSelection(await ImagePicker.launchCameraAsync(), maxSidePixels);
  },

  pickPhoto: async (maxSidePixels) =>
    encodeSelection(await ImagePicker.launchImageLibraryAsync(), maxSidePixels),
};
