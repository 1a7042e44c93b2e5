import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from './local-date.ts';
import {
  convertInstantToLocal,
  convertLocalToEpochMs,
  convertLocalToInstant,
  isValidTimeZone,
} from './time-zone.ts';

const ZONES = [
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Apia',
  'Africa/Casablanca',
];
const instantArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS);

describe('time zone conversion', () => {
  it.each([
    [
      'moves a time in a gap forward',
      '2027-03-28T01:30',
      'Europe/London',
      '2027-03-28T01:30:00.000Z',
    ],
    [
      'takes the first of two instants',
      '2027-10-31T01:30',
      'Europe/London',
      '2027-10-31T00:30:00.000Z',
    ],
    ['moves a skipped day forward', '2011-12-30T12:00', 'Pacific/Apia', '2011-12-30T22:00:00.000Z'],
  ])('%s', (_name, local, zone, expected) => {
    expect(convertLocalToInstant(local, zone)).toBe(expected);
  });

  it('agrees with Intl, and converts back to the same wall clock', () => {
    const property = fc.property(instantArbitrary, fc.constantFrom(...ZONES), (epochMs, zone) => {
      const local = convertInstantToLocal(epochMs, zone);
      const intlLocal = new Date(epochMs).toLocaleString('sv-SE', { timeZone: zone });

      expect(local).toBe(intlLocal.slice(0, 16).replace(' ', 'T'));
      expect(convertInstantToLocal(convertLocalToEpochMs(local, zone), zone)).toBe(local);
    });
    fc.assert(property, { seed: 20270110, numRuns: 300 });
  });

  it.each([
    ['Asia/Shanghai', true],
    ['UTC', true],
    ['Mars/Olympus', false],
    ['+08:00', false],
    ['', false],
  ])('isValidTimeZone(%j) is %s', (zone, expected) => {
    expect(isValidTimeZone(zone)).toBe(expected);
  });
});
