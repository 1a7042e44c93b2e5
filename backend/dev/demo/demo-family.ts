import type { Type } from '@nestjs/common';

import type { Language } from '../../src/domain/fields.ts';
import type { MemberContext } from '../../src/http/request-context.ts';

/** The Lin family's members, described from Mei's side. */
export const DEMO_MEMBERS = {
  mei: {
    names: ['Mei', '林美', '林美'],
    gender: 'f',
    role: 'creator',
    timeZone: 'Europe/London',
    colorIndex: 2,
  },
  /** Husband. */
  wei: {
    names: ['Wei', '张伟', '張偉'],
    gender: 'm',
    role: 'admin',
    timeZone: 'Europe/London',
    colorIndex: 1,
  },
  /** Father's mother. */
  xiulan: {
    names: ['Xiulan', '王秀兰', '王秀蘭'],
    gender: 'f',
    role: 'member',
    timeZone: 'Asia/Shanghai',
    colorIndex: 4,
  },
  /** Daughter. */
  anna: {
    names: ['Anna', '安安', '安安'],
    gender: 'f',
    role: 'member',
    timeZone: 'Europe/London',
    colorIndex: 0,
  },
} as const;
export type DemoMemberKey = keyof typeof DEMO_MEMBERS;

/** Son, brother, father, mother, father's brother and sister, father's father, mother's mother. */
export const DEMO_RELATIVE_KEYS = [
  'leo',
  'jun',
  'ping',
  'hui',
  'guo',
  'fang',
  'deming',
  'hua',
] as const;
export type DemoRelativeKey = (typeof DEMO_RELATIVE_KEYS)[number];

/** A text in English, Simplified Chinese and Traditional Chinese. */
export type DemoText = readonly [string, string, string];

export interface DemoFamily {
  spaceId: string;
  language: Language;
  members: Record<DemoMemberKey, MemberContext & { email: string; displayName: string }>;
  /** The person IDs of the relatives without an account, whom `seedTree` creates. */
  relativeIds: Record<DemoRelativeKey, string>;
  selectText(text: DemoText): string;
  getService<Service>(token: Type<Service>): Service;
}
