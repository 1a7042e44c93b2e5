import type { Language } from '../../domain/fields.ts';
import { resolveLanguage } from '../../domain/languages.ts';

const ENGLISH_TEXTS = {
  title: 'You’re invited to Kinyard',
  message:
    'Your family has a private place for its plans, chat and photos. Open the app to join them.',
  open: 'Open Kinyard',
  copy: 'Copy the link',
  copied: 'Copied',
  installTitle: 'No app yet?',
  installSteps:
    'Install Kinyard, then tap this link again. Or copy it, and paste it under Join a space.',
  installIos: 'Get it for iPhone',
  installAndroid: 'Get it for Android',
  weChat: 'WeChat can’t open other apps. Tap ··· at the top right, then Open in Browser.',
  incomplete: 'Part of this link is missing. Ask your relative to send it again.',
};

export const LANDING_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  'zh-Hans': {
    title: '家人邀请你来合院',
    message: '家里的安排、聊天和照片，都放在这个私密的地方。打开应用就能加入。',
    open: '打开合院',
    copy: '复制链接',
    copied: '已复制',
    installTitle: '还没有安装？',
    installSteps: '安装合院后再点一次这个链接；也可以复制链接，粘贴到“加入空间”里。',
    installIos: '下载 iPhone 版',
    installAndroid: '下载安卓版',
    weChat: '微信里无法直接打开应用。请点右上角的 ···，选择“在浏览器打开”。',
    incomplete: '这个链接不完整，请家人重新发一次。',
  },
  'zh-Hant': {
    title: '家人邀請你來合院',
    message: '家裡的行程、聊天和照片，都放在這個私密的地方。開啟 App 就能加入。',
    open: '開啟合院',
    copy: '複製連結',
    copied: '已複製',
    installTitle: '還沒有安裝？',
    installSteps: '安裝合院後再點一次這個連結；也可以複製連結，貼到「加入空間」裡。',
    installIos: '下載 iPhone 版',
    installAndroid: '下載 Android 版',
    weChat: '微信裡無法直接開啟 App。請點右上角的 ···，選擇「在瀏覽器開啟」。',
    incomplete: '這個連結不完整，請家人重新傳一次。',
  },
};

/** Returns the first supported language of an `Accept-Language` header, which lists them by preference. */
export function selectLanguage(acceptLanguage = ''): Language {
  return resolveLanguage(acceptLanguage.split(',').map((entry) => entry.replace(/;.*/, '').trim()));
}
