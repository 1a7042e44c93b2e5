import type { MediaPicker } from '@src/adapters/mediaPicker';
import { phoneMediaPicker } from '@src/adapters/phoneMediaPicker';

const THUMBNAIL_SIZE = 720;

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // Seeking makes the browser decode a frame that a canvas can draw.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`uri ${uri} does not load as a video`));
    video.src = uri;
  });
}

/** expo-image-picker opens a file input in a browser, where it reports durations in seconds. */
export const previewMediaPicker: MediaPicker = {
  ...phoneMediaPicker,

  async pickFromLibrary(options) {
    const files = await phoneMediaPicker.pickFromLibrary(options);
    return files.map((file) => ({
      ...file,
      durationMs: file.durationMs && file.durationMs * 1000,
    }));
  },

  async createVideoThumbnail(videoUri) {
    const video = await loadVideo(videoUri);
    const scale = Math.min(1, THUMBNAIL_SIZE / Math.max(video.videoWidth, video.videoHeight));
    const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 }));
  },
};
