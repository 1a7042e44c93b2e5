import {
  findMentionQuery,
  insertMention,
  listMentionedUserIds,
  removeMentions,
  splitMessageText,
} from './messageText';

const PEOPLE = [
  { userId: 'ann', name: 'Ann' },
  { userId: 'annLee', name: 'Ann Lee' },
  { userId: 'mei', name: '林美' },
];

describe('links', () => {
  it.each([
    ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
    ['(www.example.com)', 'https://www.example.com'],
    ['https://example.com/wiki/Plum_(fruit)', 'https://example.com/wiki/Plum_(fruit)'],
    ['看https://example.com/x这个。', 'https://example.com/x'],
  ])('finds the link in %j', (text, url) => {
    expect(splitMessageText(text, []).filter(({ type }) => type === 'link')).toMatchObject([
      { url },
    ]);
  });

  it.each(['javascript:alert(1)', 'www...', 'https://.'])('leaves %j as text', (text) => {
    expect(splitMessageText(text, [])).toEqual([{ type: 'text', text }]);
  });
});

describe('mentions', () => {
  it.each([
    ['@Ann Lee and @ann', ['annLee', 'ann']],
    ['请＠林美来吃饭', ['mei']],
    ['@Anna', []],
    ['mail me@Ann', []],
    ['https://example.com/@Ann', []],
  ])('reads %j', (text, expected) => {
    expect(listMentionedUserIds(text, PEOPLE)).toEqual(expected);
  });

  it('removes mentions with their spacing', () => {
    expect(removeMentions('@Ann Dentist @林美 Tue', PEOPLE)).toBe('Dentist Tue');
  });

  it.each([
    ['Hi @', ''],
    ['Hi @An', 'An'],
    ['Hi @Ann ', null],
    ['me@exam', null],
  ])('finds the query at the end of %j', (text, expected) => {
    expect(findMentionQuery(text, text.length)).toBe(expected);
  });

  it('completes a mention in the middle of a text', () => {
    expect(insertMention('Hi @A are you in?', 5, 'Ann')).toBe('Hi @Ann are you in?');
  });

  it('separates a new mention from the previous word', () => {
    expect(insertMention('Hi', 2, 'Ann')).toBe('Hi @Ann ');
  });
});
