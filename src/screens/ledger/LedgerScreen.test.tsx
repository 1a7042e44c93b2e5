import { act, screen, waitFor } from '@testing-library/react-native';

import { getDateInMonth, getMonthOfDate, shiftMonth } from '@domain/local-date';
import { getLocalDate } from '@domain/time-zone';
import type { LedgerEntry, Member } from '@src/lib/api/generated';
import { confirmPickerValue } from '@test/fakes/fakeDatePicker';
import { ANNA, createFamilyServer, MEI, SPACE_ID, WEI } from '@test/fakes/fakeFamily';
import { createClosedMonth, createCoupleSplits, createLedgerEntry } from '@test/fakes/fakeLedger';
import { pressButton, pressControl, typeText, waitForRequest } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const TODAY = getLocalDate(Date.now(), 'UTC');
const MONTH = getMonthOfDate(TODAY);

async function renderLedger(entries: Partial<LedgerEntry>[] = [], role?: Member['role']) {
  const server = createFamilyServer(role);
  for (const values of entries) {
    server.publishRecord(SPACE_ID, 'ledgerEntry', createLedgerEntry({ date: TODAY, ...values }));
  }
  const app = await renderApp({
    server,
    destination: { name: 'Home', params: { screen: 'Ledger' } },
  });
  await screen.findByText('Spent this month');
  return app;
}

async function renderEditor(amountText = '') {
  const app = await renderLedger();
  await pressButton('Add an entry');
  await typeText('Amount', amountText);
  return app;
}

async function attachReceipt() {
  await pressButton('Add a receipt');
  await pressButton('Choose from library');
}

describe('the month', () => {
  it('totals each currency apart, less refunds, without repayments or private entries', async () => {
    await renderLedger([
      { amountMinor: 5000 },
      { amountMinor: 1250, kind: 'refund' },
      {
        amountMinor: 700,
        kind: 'repayment',
        splits: [{ personId: WEI.personId, amountMinor: 700, shareCount: 1 }],
      },
      { amountMinor: 900, shared: false },
      { amountMinor: 2000, currency: 'JPY' },
    ]);

    expect(screen.getByText('£37.50')).toBeOnTheScreen();
    expect(screen.getByText(/^\+ (JP)?¥2,000$/)).toBeOnTheScreen();
  });

  it('shows by how much spending exceeds a new budget', async () => {
    await renderLedger([{ amountMinor: 12050 }]);

    await pressButton('Set a budget');
    await typeText('Amount', '100');
    await pressButton('Save');

    expect(await screen.findByText('£20.50 over £100')).toBeOnTheScreen();
  });

  it('clears a balance with a repayment', async () => {
    await renderLedger([{ amountMinor: 8420, splits: createCoupleSplits(4210) }]);

    await pressButton(/^Settle up, Wei owes you/);
    await pressButton(/^Record/);
    await pressButton('Save');

    expect(await screen.findByText('All square')).toBeOnTheScreen();
  });

  it('closes after a confirmation that states its total', async () => {
    const { server } = await renderLedger([{}]);
    server.handleOperation('closeLedgerMonth', () =>
      server.publishRecord(SPACE_ID, 'closedMonth', createClosedMonth(MONTH)),
    );

    await pressButton('Month summary');
    await pressButton(/^Close \w+ \d{4}$/);
    expect(await screen.findByText(/^1 entry, £20.00 spent/)).toBeOnTheScreen();
    await pressButton('Close month');

    expect(await screen.findByRole('button', { name: 'Reopen month' })).toBeOnTheScreen();
  });

  it('offers a member no edit of an entry that another wrote and paid', async () => {
    await renderLedger([{ ownerId: ANNA.userId, payerPersonId: ANNA.personId }], 'member');

    await pressButton(/^Groceries/);

    expect(await screen.findByText('Added by')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('adds a recurring bill', async () => {
    const { server } = await renderLedger();

    await pressButton('More options');
    await pressButton('Recurring bills');
    await pressButton('Add a bill');
    await typeText('Amount', '96');
    await typeText('Name', 'Electricity');
    await pressButton(/^Day of the month/);
    await pressControl('radio', '22nd');
    await pressButton('Save');

    expect(await screen.findByText('Every month on the 22nd')).toBeOnTheScreen();
    expect((await waitForRequest(server, 'createRecurringBill')).body).toMatchObject({
      amountMinor: 9600,
      dayOfMonth: 22,
    });
  });
});

describe('the entry editor', () => {
  it('explains an ambiguous amount', async () => {
    await renderEditor('1.234');

    await pressButton('Save');

    expect(await screen.findByText(/^That could mean two amounts/)).toBeOnTheScreen();
  });

  it('shows the remainder of an exact split and rejects it', async () => {
    await renderEditor('20');
    await pressButton(/^Split/);
    await pressControl('checkbox', /Wei/);
    await pressControl('radio', 'Exact');

    await typeText('Amount for Wei', '12.50');

    expect(screen.getByText('£7.50 left to assign')).toBeOnTheScreen();
    await pressButton('Done');
    await pressButton('Save');
    expect(await screen.findByText('The parts must add up to the amount.')).toBeOnTheScreen();
  });

  it('sends only the changed field of an edit', async () => {
    const { server } = await renderLedger([{ splits: createCoupleSplits(1000) }]);

    await pressButton(/^Groceries/);
    await pressButton('Edit');
    await typeText('Note', 'Rice');
    await pressButton('Save');

    expect((await waitForRequest(server, 'editLedgerEntry')).body).toHaveProperty('changes', {
      note: 'Rice',
    });
  });

  it('keeps an entry that a closed month refused, and sends it again with a new date', async () => {
    const { server } = await renderEditor('20');
    server.refuseOperation('createLedgerEntry', 'MONTH_CLOSED');
    await pressButton('Save');
    const date = getDateInMonth(shiftMonth(MONTH, 1), 1);

    await pressButton(/Not saved/);
    await pressButton('Edit');
    await pressButton(/^Date, /);
    await act(async () => confirmPickerValue(date));
    await pressButton('Save');

    await waitFor(() => expect(server.listRequests('createLedgerEntry')).toHaveLength(2));
    expect((await waitForRequest(server, 'createLedgerEntry')).body).toMatchObject({
      date,
      amountMinor: 2000,
      payerPersonId: MEI.personId,
    });
  });
});

describe('receipt reading', () => {
  it('stays on the device after a remembered No', async () => {
    const { adapters } = await renderEditor();
    await attachReceipt();
    await pressControl('switch', /^Remember my choice/);
    await pressButton('No, read it on this phone');
    expect(await screen.findByDisplayValue('62.75')).toBeOnTheScreen();

    await pressButton('Remove photo');
    await attachReceipt();

    await waitFor(() => expect(adapters.receiptReader.requests).toHaveLength(2));
    expect(adapters.files.sentForms).toEqual([]);
  });

  it('offers the suggestion of the server without replacing a typed amount', async () => {
    const { adapters } = await renderEditor('5');
    adapters.files.formResponse = { status: 200, body: '{"amountText":"18.40"}' };

    await attachReceipt();
    await pressButton('Yes, send it');

    expect(await screen.findByText('The receipt says £18.40.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('5')).toBeOnTheScreen();
  });

  it('offers the device after the server fails', async () => {
    const { adapters } = await renderEditor();
    adapters.files.formResponse = { status: 503, body: '{"code":"RECEIPT_READER_BUSY"}' };

    await attachReceipt();
    await pressButton('Yes, send it');
    await pressButton('Read on this phone');

    expect(await screen.findByDisplayValue('62.75')).toBeOnTheScreen();
  });

  it('aborts on Cancel', async () => {
    const { adapters } = await renderEditor();
    adapters.receiptReader.readAmount = () => new Promise(() => undefined);
    await attachReceipt();
    await pressButton('No, read it on this phone');

    await pressButton('Cancel');

    expect(adapters.receiptReader.requests[0]?.signal.aborted).toBe(true);
    expect(screen.queryByText('Reading on this phone…')).toBeNull();
  });
});
