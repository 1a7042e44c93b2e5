import { expect, it } from 'vitest';

import { mergeFieldEdits } from './field-merge.ts';

const write = {
  now: new Date('2027-01-12T12:00:00Z'),
  nextVersion: 9,
  member: { userId: 'wei', sessionId: 'wei-phone' },
};
const stamps = {
  place: {
    version: 5,
    editedAt: '2027-01-12T10:00:00.000Z',
    userId: 'mei',
    sessionId: 'mei-phone',
  },
};
const staleEdit = {
  changes: { place: 'Clinic' },
  baseVersion: 4,
  editedAt: '2027-01-12T09:00:00Z',
};

it('accepts a field that nobody else changed', () => {
  const result = mergeFieldEdits(write, stamps, { ...staleEdit, changes: { notes: null } });

  expect(result).toMatchObject({ acceptedChanges: { notes: null }, conflicts: [] });
});

it('keeps the later of two conflicting edits', () => {
  const result = mergeFieldEdits(write, stamps, staleEdit);

  expect(result.acceptedChanges).toEqual({});
  expect(result.conflicts).toEqual([
    { field: 'place', isIncomingAccepted: false, otherUserId: 'mei' },
  ]);
});

it('finds no conflict with a change that the editor had seen', () => {
  expect(mergeFieldEdits(write, stamps, { ...staleEdit, baseVersion: 5 }).conflicts).toEqual([]);
});

it("finds no conflict between one device's consecutive edits", () => {
  const ownStamps = { place: { ...stamps.place, sessionId: 'wei-phone' } };

  expect(mergeFieldEdits(write, ownStamps, staleEdit).acceptedChanges).toEqual({ place: 'Clinic' });
});

it("caps the edit time at the server's", () => {
  const result = mergeFieldEdits(write, stamps, { ...staleEdit, editedAt: '2030-01-01T00:00:00Z' });

  expect(result.fieldStamps.place.editedAt).toBe('2027-01-12T12:00:00.000Z');
});
