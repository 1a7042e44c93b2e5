import { describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '../src/domain/local-date.ts';
import { addAlbumItem } from './support/album-requests.ts';
import { createGroup, recallMessage, sendMessage } from './support/chat-actions.ts';
import { createLedgerFamily } from './support/ledger-client.ts';
import { createJpeg } from './support/media-files.ts';
import { uploadMedia } from './support/media-uploads.ts';
import { MemoClient } from './support/memo-client.ts';
import { setUpTestServer } from './support/test-server.ts';
import type { TestUser } from './support/test-user.ts';
import { readZip } from './support/zip-reader.ts';

const server = setUpTestServer();
const DIRECTORY = '1 The Lin family';

async function downloadExport(user: TestUser, scope: 'own' | 'shared') {
  const response = await user.sendRequest('GET', `/account/export?scope=${scope}`);
  const files = readZip(response.rawPayload);
  return {
    files,
    paths: [...files.keys()],
    text: [...files].map(([path, data]) => `${path}\n${data}`).join('\n'),
    byteCount: response.rawPayload.length,
  };
}

async function readSummary(user: TestUser) {
  return (await user.sendRequest('GET', '/account/export/summary?scope=own')).json();
}

describe('export', () => {
  it('holds memos as iCalendar and JSON, and the ledger as CSV', async () => {
    const { spaceId, member } = await createLedgerFamily(server);
    await MemoClient.createMemo(member, spaceId, { title: 'Dentist', private: true });
    await member.createEntry({ note: '=Rice' });

    const { files } = await downloadExport(member, 'own');

    expect(JSON.parse(`${files.get('account.json')}`)).toMatchObject({
      email: member.row.email,
      birthYear: 1985,
    });
    expect(JSON.parse(`${files.get(`${DIRECTORY}/records/memo.json`)}`)).toMatchObject([
      { title: 'Dentist' },
    ]);
    expect(`${files.get(`${DIRECTORY}/memos.ics`)}`).toContain('DTSTART:20300304T090000Z');
    expect(`${files.get(`${DIRECTORY}/ledger.csv`)}`).toContain(
      "2026-12-12,shared,expense,groceries,'=Rice,20.00,20.00,GBP,Anna,",
    );
  });

  it('holds each file once, byte for byte, and estimates the size', async () => {
    const { spaceId, member } = await server.createFamily();
    const photo = await createJpeg({
      width: 4000,
      height: 3000,
      dateTimeOriginal: '2026:02:05 22:40:00',
    });
    const media = await uploadMedia(member, spaceId, photo);
    await addAlbumItem(member, spaceId, media.id);
    await sendMessage(member, spaceId, { mediaId: media.id });

    const { files, paths, byteCount } = await downloadExport(member, 'own');

    const path = `${DIRECTORY}/media/2026-02-05_${media.id}.jpg`;
    const stored = await member.sendRequest('GET', `/media/${media.id}`);
    expect(paths.filter((candidate) => candidate.includes('/media/'))).toEqual([path]);
    expect(files.get(path)?.equals(stored.rawPayload)).toBe(true);
    expect((await readSummary(member)).estimatedByteCount / byteCount).toBeCloseTo(1, 1);
  });

  it('adds what others shared only on request', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const media = await uploadMedia(creator, spaceId);
    await MemoClient.createMemo(creator, spaceId, { title: 'Family dinner', photoId: media.id });

    const own = await downloadExport(member, 'own');
    const shared = await downloadExport(member, 'shared');

    expect(own.text).not.toMatch(new RegExp(`Family dinner|${media.id}`));
    expect(shared.text).toContain('SUMMARY:Family dinner');
    expect(shared.paths).toContain(`${DIRECTORY}/media/${media.id}.jpg`);
  });

  it("holds nobody else's private or recalled content, even for the creator", async () => {
    const { spaceId, creator, admin, member } = await createLedgerFamily(server);
    const photo = await uploadMedia(member, spaceId);
    await MemoClient.createMemo(member, spaceId, {
      title: 'SECRET memo',
      private: true,
      photoId: photo.id,
    });
    await member.createEntry({ shared: false, note: 'SECRET entry' });
    await recallMessage(
      member,
      spaceId,
      await sendMessage(member, spaceId, { body: 'SECRET recalled' }),
    );
    const chatId = await createGroup(member, spaceId, [admin]);
    const targetId = await sendMessage(member, spaceId, { chatId, body: 'SECRET reported' });
    const report = { id: targetId, targetType: 'message', targetId, reason: 'other', details: '' };
    await admin.sendRequest('POST', `/spaces/${spaceId}/reports`, report);

    const { text } = await downloadExport(creator, 'shared');

    expect(await creator.readRecords(spaceId, 'report')).toHaveLength(1);
    expect(text).not.toMatch(new RegExp(`SECRET|${photo.id}|${member.row.email}`));
  });

  it('holds every record of a type that spans several pages', async () => {
    const { spaceId, creator } = await server.createSpace();
    await server.applyWrite(spaceId, async (write) => {
      for (let index = 0; index < 400; index++) {
        const record = { id: `term-${index}`, personId: creator.personId, term: 'Mum' };
        write.publishRecord('customTerm', record, { audience: [creator.id] });
      }
    });

    const { files } = await downloadExport(creator, 'own');

    expect(JSON.parse(`${files.get(`${DIRECTORY}/records/customTerm.json`)}`)).toHaveLength(400);
  });

  it("keeps a space's name inside its directory", async () => {
    const { spaceId, creator } = await server.createSpace();
    await server.applyWrite(spaceId, (write) => write.updateSpace({ name: '../林家\\..' }));

    expect((await downloadExport(creator, 'own')).paths).toContain(
      '1 .._林家_/records/person.json',
    );
  });

  it("holds only a former member's private items, and only for 30 days", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    await MemoClient.createMemo(member, spaceId, { title: 'My diary', private: true });
    await MemoClient.createMemo(member, spaceId, { title: 'Shared earlier' });
    await creator.sendRequest('DELETE', `/spaces/${spaceId}/members/${member.id}`);
    await sendMessage(creator, spaceId, { body: 'Shared later' });

    const { text } = await downloadExport(member, 'shared');
    expect(text).toContain('My diary');
    expect(text).not.toContain('Shared');
    expect((await readSummary(member)).formerSpaceNames).toEqual(['The Lin family']);

    vi.setSystemTime(Date.now() + 31 * DAY_MS);
    await server.jobs.runDueJobs();
    expect((await downloadExport(member, 'shared')).paths).toEqual(['account.json']);
  });
});
