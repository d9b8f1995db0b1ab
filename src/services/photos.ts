import { PHOTO_LONGEST_SIDE_PX } from '@hemstund/contract';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { deleteCachedFile } from './deleteCachedFile';

const JPEG_QUALITY = 0.8;

// The library's web typings describe this object as its class.
const manipulator = ImageManipulator as unknown as { manipulate(uri: string): ImageManipulatorContext };

interface ChosenPhotos {
  /** JPEG, in base64. */
  photos: string[];
  leftOut?: 'unreadable' | 'tooMany';
}

/** Opens the system's picker, which needs no permission. One bad file does not cost the others. */
export async function choosePhotos(maxCount: number): Promise<ChosenPhotos> {
  if (maxCount === 0) return { photos: [], leftOut: 'tooMany' };
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  const chosen = assets ?? [];
  const converted = [];
  // One at a time: a decoded photo can take hundreds of megabytes.
  for (const asset of chosen.slice(0, maxCount)) converted.push(await toJpeg(asset).catch(() => undefined));
  for (const { uri } of chosen) deleteCachedFile(uri);
  const photos = converted.filter((photo) => photo !== undefined);

  if (photos.length < converted.length) return { photos, leftOut: 'unreadable' };
  // A browser's file dialog knows no limit.
  return { photos, leftOut: chosen.length > maxCount ? 'tooMany' : undefined };
}

async function toJpeg({ uri, width, height }: ImagePickerAsset) {
  const editor = manipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_LONGEST_SIDE_PX) {
    editor.resize(width > height ? { width: PHOTO_LONGEST_SIDE_PX } : { height: PHOTO_LONGEST_SIDE_PX });
  }
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  editor.release();
  image.release();
  deleteCachedFile(saved.uri);
  return saved.base64;
}
