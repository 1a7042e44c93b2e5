/** A temporary file from the photo library, the camera or the microphone. */
export interface PickedMedia {
  kind: 'photo' | 'video' | 'voice';
  uri: string;
  width: number | null;
  height: number | null;
  durationMs: number | null;
}

export interface LibraryOptions {
  allowsVideos: boolean;
  selectionLimit: number;
}

/** The system's photo library and camera screens. Cancelling either returns no files. */
export interface MediaPicker {
  pickFromLibrary(options: LibraryOptions): Promise<PickedMedia[]>;
  /** Asks for the camera permission at first use. */
  takePhoto(): Promise<PickedMedia[] | 'denied'>;
  /** Picks one video and cuts it to 60 s. `null` where the system has no trimmer. */
  pickTrimmedVideo: (() => Promise<PickedMedia[]>) | null;
  /** Returns the URI of a temporary JPEG of the video's first frame. */
  createVideoThumbnail(videoUri: string): Promise<string>;
}
