import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Somewhat wider than the widest reading pass. */
const MAX_WIDTH = 1500;
const JPEG_QUALITY = 0.92;

/** An upright JPEG without metadata, no larger than recognition needs. */
export async function shrinkReceiptPhoto(uri: string, { base64 = false } = {}) {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const image =
    original.width > MAX_WIDTH
      ? await ImageManipulator.manipulate(original).resize({ width: MAX_WIDTH }).renderAsync()
      : original;
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
}
