import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import type { MediaPicker, PickedMedia } from './mediaPicker';

const MAX_VIDEO_SECONDS = 60;
const THUMBNAIL_SIZE = 720;
const THUMBNAIL_QUALITY = 0.7;
const FRAME_RETRY_DELAY_MS = 50;
const MAX_FRAME_ATTEMPT_COUNT = 20;

function listPickedMedia({ assets }: ImagePickerResult): PickedMedia[] {
  return (assets ?? []).map((asset) => ({
    kind: asset.type === 'video' ? 'video' : 'photo',
    uri: asset.uri,
    // The system reports 0 for a size that it does not know.
    width: asset.width || null,
    height: asset.height || null,
    durationMs: asset.type === 'video' && asset.duration ? Math.round(asset.duration) : null,
  }));
}

async function pickTrimmedVideo(): Promise<PickedMedia[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    allowsEditing: true,
    videoMaxDuration: MAX_VIDEO_SECONDS,
    videoQuality: UIImagePickerControllerQualityType.High,
  });
  return listPickedMedia(result);
}

/** iOS attaches the video only after `replaceAsync` has resolved, and returns no frame until then. */
async function readFirstFrame(player: VideoPlayer) {
  const maxSize = { maxWidth: THUMBNAIL_SIZE, maxHeight: THUMBNAIL_SIZE };
  for (let attemptCount = 0; attemptCount < MAX_FRAME_ATTEMPT_COUNT; attemptCount += 1) {
    const [frame] = await player.generateThumbnailsAsync([0], maxSize);
    if (frame) return frame;
    await new Promise((resolve) => setTimeout(resolve, FRAME_RETRY_DELAY_MS));
  }
  return null;
}

export const phoneMediaPicker: MediaPicker = {
  // The system's picker runs outside the app, so it needs no library permission.
  async pickFromLibrary({ allowsVideos, selectionLimit }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      // JPEG and H.264, which every relative's phone can show.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return listPickedMedia(result);
  },

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? listPickedMedia(await launchCameraAsync()) : 'denied';
  },

  pickTrimmedVideo: Platform.OS === 'ios' ? pickTrimmedVideo : null,

  async createVideoThumbnail(videoUri) {
    const player = createVideoPlayer(null);
    try {
      await player.replaceAsync(videoUri);
      const frame = await readFirstFrame(player);
      if (!frame) throw new Error(`videoUri ${videoUri} has no frame`);
      const image = await ImageManipulator.manipulate(frame).renderAsync();
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: THUMBNAIL_QUALITY,
      });
      return uri;
    } finally {
      player.release();
    }
  },
};
