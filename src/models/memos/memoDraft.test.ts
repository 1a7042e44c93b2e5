import { createMemoDraft, getDefaultStart, listEditScopes, suggestStart } from './memoDraft';

const NOW_LOCAL = '2027-01-12T09:45';
const ZONE = 'Europe/London';

describe('createMemoDraft', () => {
  it('starts at the next full hour with a reminder on time', () => {
    expect(createMemoDraft({}, NOW_LOCAL, ZONE)).toMatchObject({
      startLocal: '2027-01-12T10:00',
      zone: ZONE,
      reminderOffsets: [0],
    });
  });

  it('starts on the next day when opened after 23:00', () => {
    expect(createMemoDraft({}, '2027-01-31T23:10', ZONE).startLocal).toBe('2027-02-01T00:00');
  });

  it('moves title text past 100 characters to the notes without splitting an emoji', () => {
    const draft = createMemoDraft({ title: `${'🥟'.repeat(100)}for Sunday` }, NOW_LOCAL, ZONE);

    expect(draft).toMatchObject({ title: '🥟'.repeat(100), notes: 'for Sunday' });
  });

  it('moves a whole word to the notes where the limit would cut it', () => {
    const title = 'a'.repeat(95);

    const draft = createMemoDraft({ title: `${title} insurance card` }, NOW_LOCAL, ZONE);

    expect(draft).toMatchObject({ title, notes: 'insurance card' });
  });

  it('ignores a prefilled start that does not exist', () => {
    const draft = createMemoDraft({ startLocal: '2027-02-30T10:00' }, NOW_LOCAL, ZONE);

    expect(draft.startLocal).toBe('2027-01-12T10:00');
  });
});

describe('getDefaultStart', () => {
  it('uses 09:00 on a day other than today', () => {
    expect(getDefaultStart('2027-01-20', NOW_LOCAL)).toBe('2027-01-20T09:00');
  });
});

describe('suggestStart', () => {
  const draft = createMemoDraft({ title: 'Rent on the 15th' }, NOW_LOCAL, ZONE);

  it('keeps a chosen time when the title names only a day', () => {
    expect(suggestStart(draft, NOW_LOCAL, true)?.startLocal).toBe('2027-01-15T10:00');
  });

  it('offers nothing once the memo is on that day', () => {
    expect(suggestStart({ ...draft, startLocal: '2027-01-15T18:00' }, NOW_LOCAL, true)).toBeNull();
  });
});

describe('listEditScopes', () => {
  const daily = { ...createMemoDraft({}, NOW_LOCAL, ZONE), repeat: 'daily' as const };

  it('offers every scope for a new time', () => {
    const schedule = { ...daily, startLocal: '2027-01-12T18:00' };

    expect(listEditScopes(daily, { schedule })).toEqual(['this', 'following', 'all']);
  });

  it('does not offer a single occurrence for a new repeat rule', () => {
    const schedule = { ...daily, repeatInterval: 2 };

    expect(listEditScopes(daily, { schedule })).toEqual(['following', 'all']);
  });

  it('applies privacy to the whole series', () => {
    expect(listEditScopes(daily, { private: true })).toEqual(['all']);
  });
});
