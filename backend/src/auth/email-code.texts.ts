import type { Mail } from '../adapters/mailer.ts';
import type { Language } from '../domain/fields.ts';

export const EMAIL_CODE_TEXTS: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  en: (code) => ({
    subject: `${code} is your Kinyard code`,
    text: `Your Kinyard code is ${code}. It works for 10 minutes.\n\nIf you didn’t ask for it, you can ignore this email.`,
  }),
  'zh-Hans': (code) => ({
    subject: `合院验证码：${code}`,
    text: `你的合院验证码是 ${code}，10 分钟内有效。\n\n如果不是你本人操作，请忽略这封邮件。`,
  }),
  'zh-Hant': (code) => ({
    subject: `合院驗證碼：${code}`,
    text: `你的合院驗證碼是 ${code}，10 分鐘內有效。\n\n如果不是你本人操作，請忽略這封郵件。`,
  }),
};
