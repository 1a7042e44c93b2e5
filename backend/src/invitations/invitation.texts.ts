import type { Language } from '../domain/fields.ts';

export type InvitationEvent = 'invited' | 'requested' | 'joined' | 'approved';

/** A notification's body. `name` is the other person's, and the title is the space's name. */
export const INVITATION_TEXTS: Record<
  Language,
  Record<InvitationEvent, (name: string) => string>
> = {
  en: {
    invited: (name) => `${name} invited you to join`,
    requested: (name) => `${name} is waiting to join`,
    joined: (name) => `${name} joined with your invitation`,
    approved: (name) => `${name} let you in. Welcome!`,
  },
  'zh-Hans': {
    invited: (name) => `${name}邀请你加入`,
    requested: (name) => `${name}正在等待加入`,
    joined: (name) => `${name}已通过你的邀请加入`,
    approved: (name) => `${name}已同意你加入，欢迎回家！`,
  },
  'zh-Hant': {
    invited: (name) => `${name}邀請你加入`,
    requested: (name) => `${name}正在等待加入`,
    joined: (name) => `${name}已透過你的邀請加入`,
    approved: (name) => `${name}已同意你加入，歡迎回家！`,
  },
};
