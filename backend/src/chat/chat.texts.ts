import type { Language } from '../domain/fields.ts';

interface ChatTexts {
  photo: string;
  video: string;
  voice: string;
  formatMessage(senderName: string, preview: string): string;
  formatMention(senderName: string, preview: string): string;
  formatNudge(senderName: string): string;
}

export const CHAT_TEXTS: Record<Language, ChatTexts> = {
  en: {
    photo: 'Photo',
    video: 'Video',
    voice: 'Voice message',
    formatMessage: (senderName, preview) => `${senderName}: ${preview}`,
    formatMention: (senderName, preview) => `${senderName} mentioned you: ${preview}`,
    formatNudge: (senderName) => `${senderName} nudged you`,
  },
  'zh-Hans': {
    photo: '[照片]',
    video: '[视频]',
    voice: '[语音]',
    formatMessage: (senderName, preview) => `${senderName}：${preview}`,
    formatMention: (senderName, preview) => `${senderName}提到了你：${preview}`,
    formatNudge: (senderName) => `${senderName}拍了拍你`,
  },
  'zh-Hant': {
    photo: '[照片]',
    video: '[影片]',
    voice: '[語音]',
    formatMessage: (senderName, preview) => `${senderName}：${preview}`,
    formatMention: (senderName, preview) => `${senderName}提到了你：${preview}`,
    formatNudge: (senderName) => `${senderName}拍了拍你`,
  },
};
