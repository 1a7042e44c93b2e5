import { act, screen } from '@testing-library/react-native';

import { addDays } from '@domain/local-date';
import type { Memo } from '@domain/memos/memo-records';
import { getLocalDate } from '@domain/time-zone';
import type { Destination } from '@src/store/navigationRequest';
import { confirmPickerValue } from '@test/fakes/fakeDatePicker';
import { createFamilyServer, createPerson, LEO, MEI, SPACE_ID, WEI } from '@test/fakes/fakeFamily';
import { createDoneState, createMemo } from '@test/fakes/fakeMemos';
import { Refusal, type FakeServer } from '@test/fakes/fakeServer';
import {
  dispatchEvent,
  pressButton,
  pressControl,
  typeText,
  waitForRequest,
} from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

const TOMORROW = addDays(getLocalDate(Date.now(), 'UTC'), 1);
const DENTIST = createMemo({
  title: 'Dentist with Leo',
  startLocal: `${TOMORROW}T10:30`,
  place: 'Riverside Clinic',
  notes: 'Bring the red book',
  assigneePersonId: MEI.personId,
});
const PRESENT = createMemo({
  title: 'Order a present',
  startLocal: `${TOMORROW}T20:00`,
  private: true,
});

function createServer(memos: Memo[], role?: 'member'): FakeServer {
  const server = createFamilyServer(role);
  for (const memo of memos) server.publishRecord(SPACE_ID, 'memo', memo);
  return server;
}

function renderMemos(memos: Memo[], destination?: Destination) {
  return renderApp({ server: createServer(memos), destination });
}

function renderDetail(memo: Memo, server = createServer([memo])) {
  return renderApp({ server, destination: { name: 'MemoDetail', params: { memoId: memo.id } } });
}

describe('memo list', () => {
  it('starts the first memo from a common kind', async () => {
    await renderApp();

    await pressButton('Medicine');

    expect(await screen.findByRole('button', { name: 'Kind, Medicine' })).toBeOnTheScreen();
  });

  it('lists a coming birthday in a space without memos', async () => {
    const server = createServer([]);
    const [, birthMonth, birthDay] = TOMORROW.split('-').map(Number);
    const leo = createPerson({ id: LEO.personId, name: 'Leo', birthMonth, birthDay });
    server.publishRecord(SPACE_ID, 'person', leo);

    await renderApp({ server });

    expect(await screen.findByText('Leo’s birthday')).toBeOnTheScreen();
    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });

  it('marks a memo done with one tap, and undoes it', async () => {
    await renderMemos([DENTIST, PRESENT]);

    await pressControl('checkbox', 'Mark Order a present done');
    expect(await screen.findByText('Done by you')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(
      await screen.findByRole('checkbox', { name: /Order a present/, checked: false }),
    ).toBeOnTheScreen();
  });

  it('says when a filter matches nothing', async () => {
    await renderMemos([DENTIST]);

    await pressControl('radio', 'Private');

    expect(await screen.findByRole('heading', { name: 'No private memos' })).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  it('lists the plans of a marked day', async () => {
    await renderMemos([
      createMemo({ title: 'Pay the rent', startLocal: '2020-01-15T09:00', repeat: 'monthly' }),
    ]);
    await pressButton('Show the calendar');
    await pressButton('Previous month');

    await pressButton(/15.*, 1 plan$/);

    expect(await screen.findByText('Pay the rent')).toBeOnTheScreen();
    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('finds a memo by its notes', async () => {
    await renderMemos([DENTIST, PRESENT], { name: 'MemoSearch' });

    await dispatchEvent(await screen.findByRole('searchbox'), 'changeText', 'RED book');

    expect(await screen.findByText('Dentist with Leo')).toBeOnTheScreen();
    expect(screen.queryByText('Order a present')).toBeNull();
  });
});

describe('memo editor', () => {
  const NEW_MEMO: Destination = { name: 'MemoEditor' };

  it('saves time, zone, place, assignee, notes and repeat from one view', async () => {
    const { server } = await renderMemos([], NEW_MEMO);
    await typeText('Title', ' Piano lesson ');
    await pressButton(/^Date, /);
    confirmPickerValue('2030-03-04');
    await pressButton(/^Time, /);
    confirmPickerValue('17:00');
    await pressButton(/^Time zone, /);
    await typeText('City or country', 'beijing');
    await pressControl('radio', /Shanghai/);
    await typeText('Place', 'Music room');
    await pressControl('radio', /Leo/);
    await typeText('Notes', 'Grade 2 book');
    await pressButton(/Repeat/);
    await pressControl('radio', 'Weekly');
    await pressButton('Done');
    expect(await screen.findByText(/9:00.* for you/)).toBeOnTheScreen();

    await pressButton('Save');

    expect((await waitForRequest(server, 'createMemo')).body).toMatchObject({
      title: 'Piano lesson',
      kind: 22,
      startLocal: '2030-03-04T17:00',
      zone: 'Asia/Shanghai',
      place: 'Music room',
      assigneePersonId: LEO.personId,
      notes: 'Grade 2 book',
      repeat: 'weekly',
    });
  });

  it('applies the time in the title only when its chip is pressed', async () => {
    await renderMemos([], { name: 'MemoEditor', params: { title: 'Dentist 4 March 2030 3:25pm' } });
    expect(await screen.findByRole('button', { name: /^Time, .*:00/ })).toBeOnTheScreen();

    await pressButton(/^Set to/);

    expect(await screen.findByRole('button', { name: /^Time, .*:25/ })).toBeOnTheScreen();
  });

  it('keeps a title that is too long, and saves it at 100 characters', async () => {
    const { server } = await renderMemos([], NEW_MEMO);
    const longTitle = `${'a'.repeat(98)}yiyuan`;
    await typeText('Title', longTitle);
    await pressButton('Save');
    expect(await screen.findByText(/Keep the title to 100 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(longTitle);

    await typeText('Title', `${'a'.repeat(98)}医院`);
    await pressButton('Save');

    expect((await waitForRequest(server, 'createMemo')).body.title).toHaveLength(100);
  });

  it('drops another assignee when the memo becomes private', async () => {
    const { server } = await renderMemos([], { name: 'MemoEditor', params: { title: 'Surprise' } });
    await pressControl('radio', /Wei/);

    await pressControl('switch', 'Only me');
    await pressButton('Save');

    expect((await waitForRequest(server, 'createMemo')).body).toMatchObject({
      private: true,
      assigneePersonId: null,
    });
  });

  it('uploads a photo before it sends the memo', async () => {
    const { server, adapters } = await renderMemos([], {
      name: 'MemoEditor',
      params: { title: 'Form' },
    });
    await pressButton('Add a photo');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: /Remove/ });

    await pressButton('Save');

    const body = (await waitForRequest(server, 'createMemo')).body;
    expect(adapters.files.uploadedMediaIds).toEqual([body.photoId]);
  });

  it('says why a photo waits while the server’s disk is full, until it is sent', async () => {
    const { adapters, session } = await renderMemos([], {
      name: 'MemoEditor',
      params: { title: 'Form' },
    });
    const acceptUpload = adapters.files.handleUpload;
    adapters.files.handleUpload = async () => ({ status: 507, body: '{"code":"DISK_FULL"}' });
    await pressButton('Add a photo');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: /Remove/ });
    await pressButton('Save');
    expect(await screen.findByText(/The server has run out of room/)).toBeOnTheScreen();

    adapters.files.handleUpload = acceptUpload;
    await act(async () => session?.sync.syncNow());

    expect(screen.queryByText(/The server has run out of room/)).toBeNull();
  });

  it('sends only the changed field, for the chosen part of a series', async () => {
    const series = { ...DENTIST, repeat: 'weekly' as const };
    const occurrenceDate = addDays(TOMORROW, 7);
    const { server } = await renderMemos([series], {
      name: 'MemoEditor',
      params: { memoId: series.id, occurrenceDate },
    });

    await typeText('Place', '');
    await pressButton('Save');
    await pressButton('This and following');

    const body = (await waitForRequest(server, 'editMemo')).body;
    expect(body).toMatchObject({ scope: 'following', occurrenceDate });
    expect(body.changes).toEqual({ place: null });
  });

  it('offers to save a refused edit of a deleted memo as a new memo', async () => {
    const { server } = await renderDetail(DENTIST);
    server.handleOperation('editMemo', () => {
      server.deleteRecord(SPACE_ID, 'memo', DENTIST.id);
      throw new Refusal('RECORD_DELETED');
    });
    await pressButton('Edit');
    await typeText('Notes', 'Ask about braces');
    await pressButton('Save');

    await pressButton('Save as a new memo');

    const body = (await waitForRequest(server, 'createMemo')).body;
    expect(body).toMatchObject({ title: 'Dentist with Leo', notes: 'Ask about braces' });
    expect(body.id).not.toBe(DENTIST.id);
  });
});

describe('memo detail', () => {
  it('offers no Confirm to the member who completed the memo', async () => {
    await renderDetail(DENTIST);

    await pressButton('Mark done');

    expect(await screen.findByText('Someone else in the family can confirm it.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm it’s done' })).toBeNull();
  });

  it('shows both names once another member’s completion is confirmed', async () => {
    const server = createServer([{ ...DENTIST, status: 'done' }]);
    server.publishRecord(SPACE_ID, 'occurrenceState', createDoneState(DENTIST, WEI.userId));
    await renderDetail(DENTIST, server);

    await pressButton('Confirm it’s done');

    expect(await screen.findByText('Confirmed by you')).toBeOnTheScreen();
    expect(screen.getByText('Done by Wei')).toBeOnTheScreen();
    expect(screen.getByText(/^Husband · /)).toBeOnTheScreen();
  });

  it('lets the viewer take an unassigned memo', async () => {
    await renderDetail({ ...DENTIST, assigneePersonId: null });

    await pressButton('I’ll do it');

    expect(await screen.findByText(/^Mei/)).toBeOnTheScreen();
  });

  it('deletes a memo, and brings it back on Undo', async () => {
    await renderDetail(DENTIST);

    await pressButton('Delete memo');
    await screen.findByText('Nothing planned yet');
    await pressButton('Undo');

    expect(await screen.findByText('Dentist with Leo')).toBeOnTheScreen();
  });

  it('offers no Delete to a member who is not the author', async () => {
    const memo = { ...DENTIST, authorId: WEI.userId };
    await renderDetail(memo, createServer([memo], 'member'));

    await screen.findByRole('heading', { name: 'Dentist with Leo' });

    expect(screen.queryByRole('button', { name: 'Delete memo' })).toBeNull();
  });

  it('says when the memo is deleted on another device', async () => {
    const { server } = await renderDetail(DENTIST);
    await screen.findByRole('heading', { name: 'Dentist with Leo' });

    act(() => void server.deleteRecord(SPACE_ID, 'memo', DENTIST.id));

    expect(await screen.findByText('This memo is gone')).toBeOnTheScreen();
  });

  it('opens the history with the old and new values of an edit', async () => {
    const server = createServer([DENTIST]);
    server.publishRecord(SPACE_ID, 'memoEvent', {
      id: 'event',
      memoId: DENTIST.id,
      type: 'edited',
      actorId: WEI.userId,
      at: '2026-06-01T09:00:00.000Z',
      scope: 'all',
      occurrenceDate: null,
      before: { place: 'High Street' },
      after: { place: 'Riverside Clinic' },
    });
    await renderDetail(DENTIST, server);

    await pressButton('See all');

    expect(await screen.findByText('Place: “High Street” → “Riverside Clinic”')).toBeOnTheScreen();
  });
});
