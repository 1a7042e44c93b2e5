import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { phoneMediaPicker } from './phoneMediaPicker';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///frame.jpg' }) }),
    }),
  },
}));

describe('phoneMediaPicker', () => {
  it('creates a thumbnail when the player attaches the video after replaceAsync', async () => {
    const player: Partial<VideoPlayer> = {
      replaceAsync: jest.fn(),
      release: jest.fn(),
      generateThumbnailsAsync: jest.fn().mockResolvedValueOnce([]).mockResolvedValue([{}]),
    };
    jest.mocked(createVideoPlayer).mockReturnValue(player as VideoPlayer);

    expect(await phoneMediaPicker.createVideoThumbnail('file:///video.mp4')).toBe(
      'file:///frame.jpg',
    );
  });
});
