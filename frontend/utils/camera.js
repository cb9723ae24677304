import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

// Enough to tell one mildew from another, at a small part of the data that a camera's own file costs.
const LONGEST_SIDE = 1280;
const JPEG_QUALITY = 0.6;

const IMAGES = { mediaTypes: ['images'] };
const DENIED = 'The camera is not allowed. Save without a photo, or allow the camera in the settings of the tablet.';
const UNREADABLE = 'That gave no photo. Use a JPEG or PNG picture, or save without one.';

/** @typedef {{ uri?: string, problem?: string }} Picked Neither is set when the user backed out. */

async function shrink(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Measured as decoded, since the picker may report no size.
  const original = await context.renderAsync();
  const side = original.width > original.height ? 'width' : 'height';
  const image = original[side] > LONGEST_SIDE ? await context.resize({ [side]: LONGEST_SIDE }).renderAsync() : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const bitmap of new Set([context, original, image])) bitmap.release();
  return saved.uri;
}

async function pickWith(launch) {
  try {
    const { canceled, assets } = await launch(IMAGES);
    return canceled ? {} : { uri: await shrink(assets[0].uri) };
  } catch {
    return { problem: UNREADABLE };
  }
}

/** @returns {Promise<Picked>} a small JPEG from the camera */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? pickWith(launchCameraAsync) : { problem: DENIED };
}

/** @returns {Promise<Picked>} a small JPEG from the system's picker, which needs no permission */
export const choosePhoto = () => pickWith(launchImageLibraryAsync);
