import { createMessage } from '@test/fakes/fakeChat';
import { ANNA, MEI, WEI } from '@test/fakes/fakeFamily';

import { countsAsUnread, listMessageActions } from './messageRules';
import { findUpcomingTime } from './messageTime';
import { buildRoomRows, selectContiguousMessages } from './roomRows';
import { createWaveform } from './waveform';

const SENT_AT = '2027-01-10T09:00:00.000Z';
const VIEWER = { userId: MEI.userId, blockedUserIds: [] };
const OPTIONS = { unreadRange: { firstSequence: 1, lastSequence: 0 }, hasOlderMessages: false };

function createMessages(...values: Parameters<typeof createMessage>[0][]) {
  return values.map((value, index) =>
    createMessage({ sequence: index + 1, sentAt: SENT_AT, body: 'Hi', ...value }),
  );
}

describe('selectContiguousMessages', () => {
  it('drops what precedes the latest gap, and keeps unsent messages', () => {
    const messages = [2, 7, 8, 0, 0].map((sequence) => createMessage({ sequence }));

    expect(selectContiguousMessages(messages).map(({ sequence }) => sequence)).toEqual([
      7, 8, 0, 0,
    ]);
  });
});

describe('buildRoomRows', () => {
  it('starts a run for another sender and after a pause', () => {
    const later = '2027-01-10T09:05:00.000Z';
    const messages = createMessages(
      {},
      {},
      { sentAt: later },
      { senderId: ANNA.userId, sentAt: later },
    );

    expect(buildRoomRows(messages, VIEWER, OPTIONS)).toMatchObject([
      { type: 'day' },
      { isRunStart: true, isRunEnd: false },
      { isRunStart: false, isRunEnd: true },
      { isRunStart: true },
      { isRunStart: true },
    ]);
  });

  it('puts the unread marker above the first message that counts as unread', () => {
    const messages = createMessages({}, { senderId: MEI.userId }, { state: 'recalled' }, {});
    const unreadRange = { firstSequence: 2, lastSequence: 4 };

    const rows = buildRoomRows(messages, VIEWER, { ...OPTIONS, unreadRange });

    expect(rows.map(({ type }) => type)).toEqual([
      'day',
      'bubble',
      'bubble',
      'notice',
      'unreadMarker',
      'bubble',
    ]);
  });

  it('heads no day that an older page may continue', () => {
    const messages = createMessages({}, { sentAt: '2027-01-11T09:00:00.000Z' });

    const rows = buildRoomRows(messages, VIEWER, { ...OPTIONS, hasOlderMessages: true });

    expect(rows.map(({ type }) => type)).toEqual(['bubble', 'day', 'bubble']);
  });
});

describe('message rules', () => {
  it.each([
    [120, true],
    [121, false],
  ])('offers Recall after %i s: %s', (ageSeconds, expected) => {
    const message = createMessage({ senderId: MEI.userId, sentAt: SENT_AT });
    const now = new Date(Date.parse(SENT_AT) + ageSeconds * 1000);

    const actions = listMessageActions(message, { userId: MEI.userId, isAdmin: false }, now);

    expect(actions.includes('recall')).toBe(expected);
  });

  it.each([
    [MEI.userId, true],
    [ANNA.userId, false],
  ])('counts a nudge to %s as unread: %s', (nudgedUserId, expected) => {
    const nudge = createMessage({ type: 'nudge', senderId: WEI.userId, nudgedUserId });

    expect(countsAsUnread(nudge, VIEWER)).toBe(expected);
  });

  it.each([
    ['2027-01-11T09:00:00Z', '2027-01-11T15:00'],
    ['2027-01-12T09:00:00Z', undefined],
  ])('reads "tomorrow" from the day of sending, on %s', (now, expected) => {
    expect(findUpcomingTime('Dentist tomorrow 3pm', SENT_AT, new Date(now))).toBe(expected);
  });
});

describe('createWaveform', () => {
  it('averages a long recording and stretches a short one', () => {
    const alternating = Array.from({ length: 48 }, (_, index) => (index % 2) * 100);

    expect(createWaveform(alternating)).toEqual(Array(24).fill(50));
    expect(createWaveform([10, 90])).toEqual([...Array(12).fill(10), ...Array(12).fill(90)]);
  });
});
