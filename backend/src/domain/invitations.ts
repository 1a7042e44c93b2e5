import { z } from 'zod';

import { idSchema } from './fields.ts';
import { DAY_MS } from './local-date.ts';
import { relationshipSchema, type Relationship } from './tree/relationship.ts';

export const INVITATION_LIFETIME_MS = 7 * DAY_MS;

/** A character of the server's readable alphabet, which has no 0, 1, I, L or O. */
const CODE_CHARACTER = '[2-9A-HJKMNP-Z]';
const CODE_IN_TEXT_PATTERN = new RegExp(
  `\\b(?=(${CODE_CHARACTER}{4}[ -]?${CODE_CHARACTER}{4})\\b)`,
  'gi',
);
const CODE_LABEL_PATTERN = /(code( is)?|[码碼]是?)[\s:]*$/i;
const LINK_FRAGMENT_PATTERN = /\bjoin\/?(?:\?[^\s#]*)?#([\w=&-]*)/i;
const TOKEN_LENGTH = 43;

/** Accepts any case, full-width characters, and spaces, dashes or invisible marks anywhere. */
function createTypedCodeSchema(length: number) {
  return z
    .string()
    .max(64, 'invalidCode')
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s\u200b-\u2015-]/g, ''))
    .toUpperCase()
    .regex(new RegExp(`^${CODE_CHARACTER}{${length}}$`), 'invalidCode');
}

const inviteCodeSchema = createTypedCodeSchema(8);
export const accountIdSchema = createTypedCodeSchema(9);

const tokenKeySchema = z.object({
  token: z
    .string()
    .regex(/^[\w-]+$/)
    .length(TOKEN_LENGTH),
});

/** The optional fields come from a QR code or share text. Approval is what makes them trusted. */
const codeKeySchema = z.object({
  code: inviteCodeSchema,
  inviterId: idSchema.optional(),
  relationship: relationshipSchema.optional(),
  personId: idSchema.optional(),
});

/** Identifies a way into a space: a link's token, the space's code, or the user's own invitation. */
export const joinKeySchema = z
  .union([tokenKeySchema, codeKeySchema, z.object({ invitationId: idSchema })])
  .meta({ id: 'JoinKey' });

export type JoinKey = z.infer<typeof joinKeySchema>;
export type CodeKey = z.infer<typeof codeKeySchema>;
export type ShareableKey = z.infer<typeof tokenKeySchema> | CodeKey;

export function formatInviteCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$& ');
}

export function formatAccountId(accountId: string): string {
  return accountId.replace(/.{3}(?=.)/g, '$& ');
}

/** The key is the URL's fragment, which no browser or link preview sends to a server. */
export function formatInviteLink(serverUrl: string, key: ShareableKey): string {
  if ('token' in key) return `${serverUrl}/join#${key.token}`;
  const { kind, side, age, viaPersonId: via, links } = key.relationship ?? {};
  const parameters = {
    code: key.code,
    by: key.inviterId,
    person: key.personId,
    kind,
    side,
    age,
    via,
    links: links?.map(({ step, personId }) => `${step}_${personId}`).join('_'),
  };
  const pairs = Object.entries(parameters).filter(([, value]) => value);
  return `${serverUrl}/join#${pairs.map((pair) => pair.join('=')).join('&')}`;
}

/** Finds an invitation link in `text`. Damaged optional parameters leave the bare code. */
export function parseInviteLink(text: string): ShareableKey | null {
  const fragment = LINK_FRAGMENT_PATTERN.exec(text)?.[1] ?? '';
  if (!fragment.includes('=')) {
    return tokenKeySchema.safeParse({ token: fragment.slice(0, TOKEN_LENGTH) }).data ?? null;
  }
  const pairs = fragment.split('&').map((pair) => pair.split('='));
  const parameters = Object.fromEntries(pairs) as Record<string, string | undefined>;
  const { code, by, person, kind, side, age, via } = parameters;
  const links = parameters.links?.match(/[a-z]+_[^_]+/g)?.map((link) => {
    const [step, personId] = link.split('_');
    return { step, personId };
  });
  const relationship = kind ? { kind, side, age, viaPersonId: via, links } : undefined;
  const key = codeKeySchema.safeParse({ code, inviterId: by, relationship, personId: person });
  return key.data ?? codeKeySchema.safeParse({ code }).data ?? null;
}

/** Ordinary words can fit the alphabet, so a code in a sentence needs a label, capitals or a digit. */
function findCodeInSentence(text: string): string | undefined {
  const candidates = [...text.matchAll(CODE_IN_TEXT_PATTERN)].map((match) => ({
    code: match[1] ?? '',
    isLabelled: CODE_LABEL_PATTERN.test(text.slice(0, match.index)),
  }));
  const candidate =
    candidates.find(({ isLabelled }) => isLabelled) ??
    candidates.find(({ code }) => code === code.toUpperCase()) ??
    candidates.filter(({ code }) => /\d/.test(code)).at(-1);
  return candidate?.code;
}

/** Reads a code, a link, or a whole message that holds either. */
export function parseInviteText(input: string): ShareableKey | null {
  const text = input.normalize('NFKC');
  const linkKey = parseInviteLink(text);
  if (linkKey) return linkKey;
  const prose = text.replace(/\w+:\/\/\S*/g, ' ');
  const code =
    inviteCodeSchema.safeParse(prose).data ??
    inviteCodeSchema.safeParse(findCodeInSentence(prose)).data;
  return code ? { code } : null;
}

/** Whether both name the same path from the anchor person. */
export function isSameRelationship(first: Relationship, second: Relationship): boolean {
  return first.kind === second.kind && first.side === second.side;
}
