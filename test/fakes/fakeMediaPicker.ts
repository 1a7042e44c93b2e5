import type { MediaPicker, PickedMedia } from '@src/adapters/mediaPicker';

export function createPickedMedia(overrides: Partial<PickedMedia> = {}): PickedMedia {
  return {
    kind: 'photo',
    uri: 'file:///library/photo.jpg',
    width: 400,
    height: 300,
    durationMs: null,
    ...overrides,
  };
}

/** Returns `selection` from the library and the camera. An empty selection means Cancel. */
export class FakeMediaPicker implements MediaPicker {
  selection: PickedMedia[] = [createPickedMedia()];
  isCameraDenied = false;
  pickTrimmedVideo: MediaPicker['pickTrimmedVideo'] = null;

  async pickFromLibrary() {
    return this.selection;
  }

  async takePhoto() {
    return this.isCameraDenied ? 'denied' : this.selection;
  }

  async createVideoThumbnail(videoUri: string) {
    return `${videoUri}.jpg`;
  }
}
