import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { auditEntries } from '../src/db/schema/spaces.ts';
import { MembershipHooks } from '../src/spaces/membership-hooks.ts';
import { createLedgerFamily } from './support/ledger-client.ts';
import { readStorageUsed, uploadMedia } from './support/media-uploads.ts';
import { setUpTestServer } from './support/test-server.ts';

const server = setUpTestServer();
const LEDGER_TYPES = ['ledgerEntry', 'recurringBill', 'budget', 'closedMonth'];

beforeEach(() => void vi.setSystemTime('2027-01-12T10:00:00Z'));

function createSplit(person: { personId: string }, amountMinor: number) {
  return { personId: person.personId, amountMinor, shareCount: null };
}

describe('entries', () => {
  it('publishes a shared entry with its splits to every member', async () => {
    const { creator, member } = await createLedgerFamily(server);
    const splits = [createSplit(creator, 1500), createSplit(member, 500)];

    await creator.createEntry({ splits, note: ' 饺子 ' });

    expect(await member.listEntries()).toMatchObject([
      { ownerId: creator.id, amountMinor: 2000, date: '2026-12-12', note: '饺子', splits },
    ]);
  });

  it('rejects splits that break a rule', async () => {
    const { creator, member } = await createLedgerFamily(server);

    const responses = await Promise.all([
      creator.createEntry({ splits: [createSplit(member, 1999)] }),
      creator.createEntry({ splits: [createSplit(member, 1000), createSplit(member, 1000)] }),
      creator.createEntry({ shared: false, splits: [createSplit(member, 2000)] }),
      creator.createEntry({ kind: 'repayment', splits: [createSplit(creator, 2000)] }),
    ]);

    expect(responses.map((response) => response.json().code)).toEqual(
      Array(4).fill('INVALID_SPLIT'),
    );
  });

  it('rejects invalid amounts, currencies and dates', async () => {
    const { creator } = await createLedgerFamily(server);
    const inputs = [
      { amountMinor: 0 },
      { amountMinor: 12.5 },
      { currency: 'XXX' },
      { date: '2027-02-30' },
    ];

    const responses = await Promise.all(inputs.map(creator.createEntry));

    expect(responses.map((response) => response.json().code)).toEqual(
      Array(4).fill('INVALID_INPUT'),
    );
  });

  it('rejects a payer from another space', async () => {
    const { creator } = await createLedgerFamily(server);
    const outsider = (await server.createSpace()).creator;

    expect((await creator.createEntry({ payerPersonId: outsider.personId })).statusCode).toBe(404);
  });

  it('lets a member edit only the entries that they wrote or paid', async () => {
    const { creator, member } = await createLedgerFamily(server);
    const other = (await creator.createEntry()).json();
    const paid = (await creator.createEntry({ payerPersonId: member.personId })).json();

    expect((await member.editEntry(other.id, { note: 'Milk' })).statusCode).toBe(404);
    expect((await member.editEntry(paid.id, { note: 'Milk' })).statusCode).toBe(200);
  });

  it('keeps concurrent edits of different fields', async () => {
    const { admin, member } = await createLedgerFamily(server);
    const { id } = (await member.createEntry()).json();

    await admin.editEntry(id, { payment: { ...member.payment, kind: 'refund', amountMinor: 500 } });
    await member.editEntry(id, { note: 'Shoes' });

    expect(await member.listEntries()).toMatchObject([
      { kind: 'refund', amountMinor: 500, note: 'Shoes' },
    ]);
  });

  it('answers RECORD_DELETED to an edit of a deleted entry', async () => {
    const { admin, member } = await createLedgerFamily(server);
    const { id } = (await member.createEntry()).json();
    await admin.deleteEntry(id);

    expect((await member.editEntry(id, { note: 'Milk' })).json().code).toBe('RECORD_DELETED');
    expect(await member.listEntries()).toEqual([]);
  });
});

describe('the private ledger', () => {
  async function createPrivateLedger() {
    const family = await createLedgerFamily(server);
    const { member } = family;
    const entryId: string = (await member.createEntry({ shared: false })).json().id;
    const billId: string = (await member.createBill({ shared: false, dayOfMonth: 12 })).json().id;
    await member.setBudget('2026-12', 5000, false);
    await member.closeMonth('2026-11', false);
    const listLedgerChanges = async (user: typeof member) =>
      (await user.readChanges(family.spaceId)).filter(({ type }) => LEDGER_TYPES.includes(type));
    return { ...family, entryId, billId, listLedgerChanges };
  }

  it('reaches only its owner', async () => {
    const { creator, member, listLedgerChanges } = await createPrivateLedger();

    expect(await listLedgerChanges(member)).toHaveLength(5);
    expect(await listLedgerChanges(creator)).toEqual([]);
  });

  it('answers NOT_FOUND to the creator', async () => {
    const { creator, entryId, billId } = await createPrivateLedger();

    expect((await creator.editEntry(entryId, { note: 'Milk' })).statusCode).toBe(404);
    expect((await creator.deleteEntry(entryId)).statusCode).toBe(404);
    expect((await creator.deleteBill(billId)).statusCode).toBe(404);
  });

  it('takes over a shared entry only at the request of its owner', async () => {
    const { admin, member } = await createLedgerFamily(server);
    const { id } = (await member.createEntry()).json();
    const changes = { payment: { ...member.payment, kind: 'expense', shared: false } } as const;

    expect((await admin.editEntry(id, changes)).statusCode).toBe(404);
    await member.editEntry(id, changes);

    expect(await admin.listEntries()).toEqual([]);
  });

  it('is erased without the shared entries of its owner', async () => {
    const { spaceId, member, listLedgerChanges } = await createPrivateLedger();
    const { id } = (await member.createEntry()).json();

    await server.applyWrite(spaceId, (write) =>
      server.app.get(MembershipHooks).runHooks('erasePrivateData', write, member.id),
    );

    expect((await listLedgerChanges(member)).filter(({ record }) => record)).toMatchObject([
      { id },
    ]);
  });
});

describe('receipt photos', () => {
  it.each([
    [true, 200],
    [false, 404],
  ])('with shared %s answer %i to the creator', async (shared, expectedStatus) => {
    const { spaceId, creator, member } = await createLedgerFamily(server);
    const { id } = await uploadMedia(member, spaceId);

    await member.createEntry({ shared, receiptMediaId: id });

    expect((await creator.sendRequest('GET', `/media/${id}`)).statusCode).toBe(expectedStatus);
  });

  it('are freed with their entry', async () => {
    const { spaceId, member } = await createLedgerFamily(server);
    const receipt = await uploadMedia(member, spaceId);
    const { id } = (await member.createEntry({ receiptMediaId: receipt.id })).json();

    await member.deleteEntry(id);

    expect(await readStorageUsed(member, spaceId)).toBe(0);
  });
});

describe('a closed month', () => {
  it('rejects every write into or out of it', async () => {
    const { creator } = await createLedgerFamily(server);
    const closed = (await creator.createEntry()).json();
    const open = (await creator.createEntry({ date: '2027-01-01' })).json();
    const privateEntry = (await creator.createEntry({ shared: false })).json();
    await creator.closeMonth('2026-12');
    const entries = await creator.listEntries();

    const responses = await Promise.all([
      creator.createEntry({ date: '2026-12-31' }),
      creator.editEntry(closed.id, { date: '2027-01-02' }),
      creator.editEntry(open.id, { date: '2026-12-01' }),
      creator.editEntry(privateEntry.id, { payment: { ...creator.payment, kind: 'expense' } }),
      creator.deleteEntry(closed.id),
      creator.setBudget('2026-12', 100),
    ]);

    expect(responses.map((response) => response.json().code)).toEqual(
      Array(6).fill('MONTH_CLOSED'),
    );
    expect(await creator.listEntries()).toEqual(entries);
  });

  it('leaves the private ledger open', async () => {
    const { creator } = await createLedgerFamily(server);
    await creator.closeMonth('2026-12');

    expect((await creator.createEntry({ shared: false })).statusCode).toBe(200);
  });

  it('keeps the budget that had carried over into it', async () => {
    const { spaceId, creator } = await createLedgerFamily(server);
    await creator.setBudget('2026-10', 240000);
    await creator.closeMonth('2026-12');

    await creator.setBudget('2026-11', 100);

    expect(await creator.readRecords(spaceId, 'closedMonth')).toMatchObject([
      { budgetLimits: [{ currency: 'GBP', limitMinor: 240000 }] },
    ]);
  });

  it('is closed and reopened only by an admin', async () => {
    const { admin, member } = await createLedgerFamily(server);
    await admin.closeMonth('2026-12');

    expect((await member.closeMonth('2026-11')).statusCode).toBe(404);
    expect((await member.reopenMonth('2026-12')).statusCode).toBe(404);
  });

  it('accepts writes after a reopening, which is logged unless it is private', async () => {
    const { spaceId, admin, member } = await createLedgerFamily(server);
    await member.closeMonth('2026-10', false);
    await admin.closeMonth('2026-12');
    vi.setSystemTime('2027-01-13T10:00:00Z');

    await admin.reopenMonth('2026-12');

    expect((await member.createEntry()).statusCode).toBe(200);
    expect(
      await server.db
        .select()
        .from(auditEntries)
        .where(eq(auditEntries.spaceId, spaceId))
        .orderBy(auditEntries.createdAt),
    ).toMatchObject([
      { action: 'monthClosed', actorId: admin.id, targetId: '2026-12' },
      { action: 'monthReopened', actorId: admin.id, targetId: '2026-12' },
    ]);
  });

  it('cannot be a future month', async () => {
    const { admin } = await createLedgerFamily(server);

    expect((await admin.closeMonth('2027-02')).json().code).toBe('INVALID_INPUT');
  });
});

describe('recurring bills', () => {
  async function runJobAt(instant: string) {
    vi.setSystemTime(instant);
    await server.jobs.runCronJob('post_recurring_bills');
  }

  async function createBillFamily(zone = 'Europe/London') {
    const family = await createLedgerFamily(server);
    const billId: string = (await family.member.createBill({ zone })).json().id;
    const listDates = async () => (await family.creator.listEntries()).map((entry) => entry.date);
    return { ...family, billId, listDates };
  }

  it('posts at midnight in the zone of the bill', async () => {
    const { creator, billId, listDates } = await createBillFamily('Asia/Shanghai');

    await runJobAt('2027-01-14T15:45:00Z');
    expect(await listDates()).toEqual([]);
    await runJobAt('2027-01-14T16:00:00Z');

    expect(await creator.listEntries()).toMatchObject([
      { date: '2027-01-15', note: 'Electricity', amountMinor: 2000, recurringBillId: billId },
    ]);
  });

  it('posts each month once when concurrent jobs catch up after downtime', async () => {
    const { listDates } = await createBillFamily();

    await Promise.all([runJobAt('2027-03-20T10:00:00Z'), runJobAt('2027-03-20T10:00:00Z')]);

    expect(await listDates()).toEqual(['2027-01-15', '2027-02-15', '2027-03-15']);
  });

  it('posts on the first open day where the month is closed', async () => {
    const { admin, listDates } = await createBillFamily();
    await admin.closeMonth('2027-01');

    await runJobAt('2027-02-15T10:00:00Z');

    expect(await listDates()).toEqual(['2027-02-01', '2027-02-15']);
  });

  it('posts no second entry in a month after the day changes', async () => {
    const { member, billId, listDates } = await createBillFamily();
    await runJobAt('2027-01-15T10:00:00Z');

    await member.editBill(billId, { dayOfMonth: 20 });
    await runJobAt('2027-02-20T10:00:00Z');

    expect(await listDates()).toEqual(['2027-01-15', '2027-02-20']);
  });

  it('skips the months of a pause', async () => {
    const { member, billId, listDates } = await createBillFamily();
    await member.editBill(billId, { active: false });
    await runJobAt('2027-03-20T10:00:00Z');

    await member.editBill(billId, { active: true });
    await runJobAt('2027-04-15T10:00:00Z');

    expect(await listDates()).toEqual(['2027-04-15']);
  });

  it('pauses when its payer leaves', async () => {
    const { spaceId, creator, member } = await createBillFamily();

    await server.applyWrite(spaceId, (write) =>
      server.app.get(MembershipHooks).runHooks('memberLeft', write, member.id),
    );

    expect(await creator.readRecords(spaceId, 'recurringBill')).toMatchObject([{ active: false }]);
  });
});
