import fc from 'fast-check';

import { RawJson } from './operations/operation-request.ts';

const NESTING_DEPTH = 20_000;

/** `PROPERTY_SEED` and `PROPERTY_RUN_FACTOR` explore beyond the fixed run. */
export function getPropertyParameters(runCount: number) {
  const { PROPERTY_SEED = 1, PROPERTY_RUN_FACTOR = 1 } = process.env;
  return {
    seed: Number(PROPERTY_SEED),
    numRuns: runCount * Number(PROPERTY_RUN_FACTOR),
    endOnFailure: true,
  };
}

const unstorableCharacter = fc.constantFrom('\0', '\ud800', '\udfff');

const boundaryText = fc.constantFrom(
  '',
  ' ',
  '__proto__',
  'constructor',
  "'; select 1; --",
  '../%',
  '9'.repeat(400),
  '家'.repeat(10_001),
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999Z',
  '1901-01-01',
  '1901-01-01T00:00',
  '2099-12-31',
  '2099-12-31T23:59',
  '2027-02-30',
  'Pacific/Kiritimati',
  '+23:59',
);

export const invalidText = fc.oneof(
  unstorableCharacter,
  boundaryText,
  fc.string({ unit: 'binary' }),
);

const invalidNumber = fc.constantFrom(
  -1,
  0,
  0.5,
  2 ** 15,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MAX_SAFE_INTEGER,
  2 ** 64,
  1e308,
  new RawJson('1e999'),
);

const invalidStructure = fc.constantFrom(
  undefined,
  null,
  true,
  [],
  {},
  [null],
  Array.from({ length: 5000 }, () => 0),
  { toString: null, length: 2 ** 32 },
  new RawJson('{"__proto__":{"role":"creator"}}'),
  new RawJson('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  new RawJson(`${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`),
);

/** Damages `file` in one byte, or truncates it. */
export function createDamagedFile(file: Buffer): fc.Arbitrary<Buffer> {
  return fc
    .tuple(fc.nat(file.length - 1), fc.option(fc.nat(255)))
    .map(([offset, byte]) =>
      byte === null ? file.subarray(0, offset) : Buffer.from(file).fill(byte, offset, offset + 1),
    );
}

/** Favours values of the type of `validValue`, which get past more of the validation. */
export function createReplacement(validValue: unknown): fc.Arbitrary<unknown> {
  const anyValue = fc.oneof(invalidText, invalidNumber, invalidStructure);
  if (typeof validValue === 'number') return fc.oneof(invalidNumber, anyValue);
  if (Buffer.isBuffer(validValue)) return fc.oneof(createDamagedFile(validValue), anyValue);
  if (typeof validValue !== 'string') return fc.oneof(invalidStructure, anyValue);
  const damagedText = unstorableCharacter.map((character) => validValue + character);
  return fc.oneof(damagedText, boundaryText, anyValue);
}
