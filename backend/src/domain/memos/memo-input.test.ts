import { describe, expect, it } from 'vitest';

import { getMemoInputErrorKey, memoChangesSchema, memoInputSchema } from './memo-input.ts';
import { getMemoKindKey, MEMO_KIND_KEYS } from './memo-kinds.ts';

const VALID_INPUT = {
  title: 'Dentist',
  kind: 12,
  startLocal: '2027-03-02T09:00',
  zone: 'Europe/London',
};

describe('memoInputSchema', () => {
  it.each([
    [{ title: ' \u3000' }, 'titleRequired'],
    [{ title: '医'.repeat(101) }, 'titleTooLong'],
    [{ place: 'a'.repeat(201) }, 'placeTooLong'],
    [{ zone: 'Mars/Olympus' }, 'unknownZone'],
    [{ startLocal: '2027-02-30T09:00' }, 'invalidStart'],
    [{ startLocal: '2027-02-03T24:00' }, 'invalidStart'],
    [{ repeat: 'daily', repeatEndDate: '2027-03-01' }, 'endBeforeStart'],
    [{ reminderOffsets: [0, 1, 2, 3, 4, 5] }, 'tooManyReminders'],
  ])('names the fault in input %#', (fields, expectedKey) => {
    const { error } = memoInputSchema.safeParse({ ...VALID_INPUT, ...fields });

    expect(error?.issues.map(({ message }) => getMemoInputErrorKey(message))).toEqual([
      expectedKey,
    ]);
  });

  it('counts a character outside the basic plane once', () => {
    const title = `${'𠮷'.repeat(98)}医院`;

    expect(memoInputSchema.parse({ ...VALID_INPUT, title }).title).toBe(title);
  });

  it('reminds at the start by default and stores blank text as null', () => {
    expect(memoInputSchema.parse({ ...VALID_INPUT, place: ' ' })).toMatchObject({
      place: null,
      reminderOffsets: [0],
    });
  });
});

describe('memoChangesSchema', () => {
  it('adds no field that the edit left out', () => {
    expect(memoChangesSchema.parse({ notes: null })).toStrictEqual({ notes: null });
  });
});

describe('memo kinds', () => {
  it('numbers 39 kinds from 1', () => {
    expect(MEMO_KIND_KEYS).toHaveLength(39);
    expect([1, 12, 39].map(getMemoKindKey)).toEqual(['general', 'dentist', 'work']);
  });
});
