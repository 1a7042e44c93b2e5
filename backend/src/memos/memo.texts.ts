import type { Language } from '../domain/fields.ts';
import { getDatePart } from '../domain/local-date.ts';
import type { MemoOccurrence } from '../domain/memos/memo-occurrences.ts';

export const REMINDER_MAIL_KINDS = ['reminder', 'followUp', 'moved'] as const;
export type ReminderMailKind = (typeof REMINDER_MAIL_KINDS)[number];

interface MemoTexts {
  locale: string;
  assigned(name: string, when: string): string;
  completed(name: string): string;
  confirmed(name: string): string;
  stillOpen(when: string): string;
  /** Stands for the title of a private memo on a lock screen and in mail. */
  privateTitle: string;
  privateMailText: string;
  subjects: Record<ReminderMailKind, (title: string) => string>;
  /** Why the mail was sent. */
  reasons: Record<ReminderMailKind, string>;
  optOut: string;
}

export const MEMO_TEXTS: Record<Language, MemoTexts> = {
  en: {
    locale: 'en-GB',
    assigned: (name, when) => `${name} asked you to take this · ${when}`,
    completed: (name) => `${name} marked it done`,
    confirmed: (name) => `${name} confirmed it’s done`,
    stillOpen: (when) => `Not done yet · ${when}`,
    privateTitle: 'A private memo',
    privateMailText: 'Open Kinyard to see it.',
    subjects: {
      reminder: (title) => `Reminder: ${title}`,
      followUp: (title) => `Not done yet: ${title}`,
      moved: (title) => `New time: ${title}`,
    },
    reasons: {
      reminder:
        'This reminder wasn’t set on your phone. Open Kinyard to bring your phone up to date.',
      followUp: 'You asked Kinyard to tell you if this wasn’t done.',
      moved: 'Your phone still has the old time. Open Kinyard to bring it up to date.',
    },
    optOut: 'You can turn these emails off in Kinyard, under More › Reminders.',
  },
  'zh-Hans': {
    locale: 'zh-CN',
    assigned: (name, when) => `${name}请你负责这件事 · ${when}`,
    completed: (name) => `${name}已完成`,
    confirmed: (name) => `${name}已确认完成`,
    stillOpen: (when) => `还没完成 · ${when}`,
    privateTitle: '一条私密备忘',
    privateMailText: '打开合院即可查看。',
    subjects: {
      reminder: (title) => `提醒：${title}`,
      followUp: (title) => `还没完成：${title}`,
      moved: (title) => `时间有变：${title}`,
    },
    reasons: {
      reminder: '这条提醒没有设到你的手机上。打开合院，手机就会更新。',
      followUp: '你之前让合院在这件事没完成时告诉你。',
      moved: '你的手机上还是原来的时间。打开合院，手机就会更新。',
    },
    optOut: '不想收到这类邮件，可以在合院的“更多 › 提醒”里关闭。',
  },
  'zh-Hant': {
    locale: 'zh-TW',
    assigned: (name, when) => `${name}請你負責這件事 · ${when}`,
    completed: (name) => `${name}已完成`,
    confirmed: (name) => `${name}已確認完成`,
    stillOpen: (when) => `還沒完成 · ${when}`,
    privateTitle: '一則私密備忘',
    privateMailText: '開啟合院即可查看。',
    subjects: {
      reminder: (title) => `提醒：${title}`,
      followUp: (title) => `還沒完成：${title}`,
      moved: (title) => `時間有變：${title}`,
    },
    reasons: {
      reminder: '這則提醒沒有設定到你的手機上。開啟合院，手機就會更新。',
      followUp: '你先前請合院在這件事沒完成時告訴你。',
      moved: '你的手機上還是原本的時間。開啟合院，手機就會更新。',
    },
    optOut: '不想收到這類郵件，可以在合院的「更多 › 提醒」裡關閉。',
  },
};

export interface Reader {
  language: Language;
  timeZone: string;
}

/** The occurrence's start in the reader's language and zone: "Tue 12 Jan, 09:00". */
export function formatStart({ details, startAt }: MemoOccurrence, reader: Reader): string {
  const { locale } = MEMO_TEXTS[reader.language];
  const dayOptions = { weekday: 'short', day: 'numeric', month: 'short' } as const;
  return details.isAllDay
    ? new Date(getDatePart(details.startLocal)).toLocaleString(locale, {
        ...dayOptions,
        timeZone: 'UTC',
      })
    : new Date(startAt).toLocaleString(locale, {
        ...dayOptions,
        hour: '2-digit',
        minute: '2-digit',
        timeZone: reader.timeZone,
      });
}

/** The title as it may appear outside the app. */
export function getPublicTitle({ memo, details }: MemoOccurrence, reader: Reader): string {
  return memo.private ? MEMO_TEXTS[reader.language].privateTitle : details.title;
}

export function buildReminderMail(
  kind: ReminderMailKind,
  occurrence: MemoOccurrence,
  reader: Reader,
) {
  const texts = MEMO_TEXTS[reader.language];
  const { title, place, notes } = occurrence.details;
  const lines = [title, `${formatStart(occurrence, reader)} (${reader.timeZone})`, place, notes];
  const content = occurrence.memo.private
    ? texts.privateMailText
    : lines.filter(Boolean).join('\n');
  return {
    subject: texts.subjects[kind](getPublicTitle(occurrence, reader)).replace(/\s+/g, ' '),
    text: [content, texts.reasons[kind], texts.optOut].join('\n\n'),
  };
}
