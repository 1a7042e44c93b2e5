export interface Mentionable {
  userId: string;
  name: string;
}

export type TextSegment =
  | { type: 'text'; text: string }
  | { type: 'link'; text: string; url: string }
  | { type: 'mention'; text: string; userId: string };

/** ASCII only, because Chinese text follows a link without a space. */
const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[\w\-.~:/?#[\]@!$&'()*+,;=%]+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'";
const MENTION_SIGN_PATTERN = /[@＠]/g;
const WORD_CHARACTER = /[a-z0-9]/i;
const MAX_MENTION_QUERY_LENGTH = 20;

/** Drops sentence punctuation, and a closing bracket that the link did not open. */
function trimLink(candidate: string): string {
  const closingBrackets =
    (candidate.includes('(') ? '' : ')') + (candidate.includes('[') ? '' : ']');
  let end = candidate.length;
  while ((TRAILING_PUNCTUATION + closingBrackets).includes(candidate[end - 1] ?? ' ')) end -= 1;
  return candidate.slice(0, end);
}

/** A sign inside a word, as in an email address, starts no mention. */
function isMentionStart(text: string, signIndex: number): boolean {
  return !WORD_CHARACTER.test(text[signIndex - 1] ?? '');
}

function isNameAt(text: string, index: number, name: string): boolean {
  const end = index + name.length;
  const isInsideWord =
    WORD_CHARACTER.test(name.at(-1) ?? '') && WORD_CHARACTER.test(text[end] ?? '');
  return !isInsideWord && text.slice(index, end).toLowerCase() === name.toLowerCase();
}

/** Splits a message into plain text, links, and mentions of `people`. The longest name wins. */
export function splitMessageText(text: string, people: readonly Mentionable[]): TextSegment[] {
  const matches: { index: number; segment: TextSegment }[] = [];
  for (const { 0: candidate, index } of text.matchAll(LINK_PATTERN)) {
    const link = trimLink(candidate);
    const url = /^www/i.test(link) ? `https://${link}` : link;
    if (/\w[./]+\w|\/\/\w/.test(link))
      matches.push({ index, segment: { type: 'link', text: link, url } });
  }
  const peopleByNameLength = [...people].sort((a, b) => b.name.length - a.name.length);
  for (const { index } of text.matchAll(MENTION_SIGN_PATTERN)) {
    const person = peopleByNameLength.find(({ name }) => isNameAt(text, index + 1, name));
    if (!person || !isMentionStart(text, index)) continue;
    const mentionText = text.slice(index, index + 1 + person.name.length);
    matches.push({ index, segment: { type: 'mention', text: mentionText, userId: person.userId } });
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index, segment } of matches.sort((a, b) => a.index - b.index)) {
    if (index < offset) continue;
    if (index > offset) segments.push({ type: 'text', text: text.slice(offset, index) });
    segments.push(segment);
    offset = index + segment.text.length;
  }
  if (offset < text.length) segments.push({ type: 'text', text: text.slice(offset) });
  return segments;
}

export function listMentionedUserIds(text: string, people: readonly Mentionable[]): string[] {
  const userIds = splitMessageText(text, people).flatMap((segment) =>
    segment.type === 'mention' ? [segment.userId] : [],
  );
  return [...new Set(userIds)];
}

export function removeMentions(text: string, people: readonly Mentionable[]): string {
  return splitMessageText(text, people)
    .map((segment) => (segment.type === 'mention' ? '' : segment.text))
    .join('')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Returns the mention that is being typed at `cursorIndex`, without its sign. */
export function findMentionQuery(text: string, cursorIndex: number): string | null {
  const head = text.slice(0, cursorIndex);
  const signIndex = Math.max(head.lastIndexOf('@'), head.lastIndexOf('＠'));
  if (signIndex < 0 || !isMentionStart(head, signIndex)) return null;
  const query = head.slice(signIndex + 1);
  return query.length <= MAX_MENTION_QUERY_LENGTH && !/\s/.test(query) ? query : null;
}

/** Inserts a mention at `cursorIndex`, in place of one that is being typed there. */
export function insertMention(text: string, cursorIndex: number, name: string): string {
  const query = findMentionQuery(text, cursorIndex);
  const head = text.slice(0, query === null ? cursorIndex : cursorIndex - query.length - 1);
  const separator = isMentionStart(head, head.length) ? '' : ' ';
  return `${head}${separator}@${name} ${text.slice(cursorIndex).trimStart()}`;
}
