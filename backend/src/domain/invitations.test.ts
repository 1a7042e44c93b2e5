import { describe, expect, it } from 'vitest';

import { accountIdSchema, formatInviteLink, parseInviteText } from './invitations.ts';
import type { Relationship } from './tree/relationship.ts';

const SERVER_URL = 'https://family.example';
const TOKEN = 'Zk3_9-aB'.repeat(5) + 'xyz';
const PERSON_ID = 'abcdef00-0000-4000-8000-000000000011';
const USER_ID = '00000000-0000-4000-8000-000000000010';

describe('parseInviteText', () => {
  it.each([
    'K7QM2XRD',
    ' k7qm 2xrd\n',
    'k7qm-2xrd',
    'Ｋ７ＱＭ　２ＸＲＤ',
    '\u200eK7QM 2XRD\u200b',
    'Join us on Kinyard. The code is k7qm 2xrd.',
    'Dear aunt, here K7QM 2XRD',
    'dear aunt, here k7qm 2xrd',
    '邀请码：K7QM 2XRD，快来加入',
    `${SERVER_URL}/join#code=K7QM2XRD&by=00000000-00`,
  ])('finds the code in %j', (text) => {
    expect(parseInviteText(text)).toEqual({ code: 'K7QM2XRD' });
  });

  it.each([
    `${SERVER_URL}/join#${TOKEN}`,
    `kinyard://join#${TOKEN}`,
    `${SERVER_URL}/join?from=singlemessage#${TOKEN}`,
    `林美邀请你加入：${SERVER_URL}/join#${TOKEN}，7 天内有效。`,
  ])('finds the token in %j', (text) => {
    expect(parseInviteText(text)).toEqual({ token: TOKEN });
  });

  it.each(['', 'K7QM2XR', 'K7QM 2XR0', 'see what dear aunt says', `${SERVER_URL}/join#K7QM2XRD`])(
    'finds nothing in %j',
    (text) => {
      expect(parseInviteText(text)).toBeNull();
    },
  );

  it('reads back the inviter and relationship of a code link', () => {
    const relationship: Relationship = {
      kind: 'uncle',
      side: 'father',
      age: 'older',
      viaPersonId: PERSON_ID,
      links: [
        { step: 'spouse', personId: PERSON_ID },
        { step: 'parent', personId: PERSON_ID },
      ],
    };
    const key = { code: 'K7QM2XRD', inviterId: USER_ID, relationship };

    expect(parseInviteText(`Come in! ${formatInviteLink(SERVER_URL, key)}.`)).toEqual(key);
  });
});

describe('accountIdSchema', () => {
  it('accepts an ID in lower case and in groups', () => {
    expect(accountIdSchema.parse('m4k 8pq-2wx')).toBe('M4K8PQ2WX');
  });
});
