import { randomUUID } from 'node:crypto';

import { SpacesService } from '../../../src/spaces/spaces.service.ts';
import { insertPerson } from '../../../src/tree/persons.repository.ts';
import { confirmJoin, createLink, inviteAccount, readSpace } from '../invitation-requests.ts';
import { createJpeg } from '../media-files.ts';
import { uploadMedia } from '../media-uploads.ts';
import type { TestServer } from '../test-server.ts';
import type { TestUser } from '../test-user.ts';
import {
  buildNewBill,
  buildNewEntry,
  buildNewMemo,
  buildNewRelative,
  buildPayment,
  CLOSED_MONTH,
} from './request-bodies.ts';

/** `author` and `bystander` have the role `member`; `removed` was an admin in the author's group. */
export type Family = Record<'creator' | 'admin' | 'author' | 'bystander' | 'removed', TestUser>;

async function sendWrite(user: TestUser, method: 'POST' | 'DELETE', url: string, body?: object) {
  const response = await user.sendRequest(method, url, body);
  if (response.statusCode !== 200) throw new Error(`${method} ${url} answered ${response.body}`);
  return response.json<{ id: string }>().id;
}

function addMember(server: TestServer, spaceId: string, user: TestUser, role: 'admin' | 'member') {
  return server.applyWrite(spaceId, async (write) => {
    const { id: personId } = await insertPerson(write, { userId: user.id, name: 'Anna' });
    await server.app.get(SpacesService).addMember(write, { userId: user.id, personId, role });
    return personId;
  });
}

/** Creates a space of `family` and one more member, the peer, with a target for every operation. */
export async function populateSpace(server: TestServer, family: Family) {
  const { creator, admin, author, bystander, removed } = family;
  const spaceId = await sendWrite(creator, 'POST', '/spaces', { id: randomUUID(), name: 'Lin' });
  await server.applyWrite(spaceId, (write) => write.updateSpace({ plan: 'ext10' }));
  await addMember(server, spaceId, admin, 'admin');
  await addMember(server, spaceId, removed, 'admin');
  await addMember(server, spaceId, bystander, 'member');
  const authorPersonId = await addMember(server, spaceId, author, 'member');
  const peer = await server.addMember(spaceId, 'member');

  const createRecord = (path: string, body: object, user = author) =>
    sendWrite(user, 'POST', `/spaces/${spaceId}/${path}`, { id: randomUUID(), ...body });
  const uploadPhoto = async (color: string, user = author) =>
    (await uploadMedia(user, spaceId, await createJpeg({ color }))).id;
  const sharedPayment = buildPayment(authorPersonId, peer.personId);

  const groupId = await createRecord('chats', { name: 'Party', memberIds: [peer.id, removed.id] });
  const groupMediaId = await uploadPhoto('green');
  const familyMessageId = await createRecord(`chats/${spaceId}/messages`, {
    mediaId: await uploadPhoto('pink'),
  });
  const invitee = await server.createUser();
  const { inviteCode } = await readSpace(creator, spaceId);
  const ids = {
    authorPersonId,
    peerUserId: peer.id,
    peerPersonId: peer.personId,
    groupId,
    groupMediaId,
    familyMessageId,
    groupMessageId: await createRecord(`chats/${groupId}/messages`, { mediaId: groupMediaId }),
    uploadId: await uploadPhoto('red'),
    adminUploadId: await uploadPhoto('black', admin),
    albumItemId: await createRecord('album/items', { mediaId: await uploadPhoto('yellow') }),
    deletedItemId: await createRecord('album/items', { mediaId: await uploadPhoto('white') }),
    memoId: await createRecord('memos', buildNewMemo()),
    privateMemoId: await createRecord('memos', buildNewMemo({ private: true })),
    entryId: await createRecord('ledger/entries', buildNewEntry(sharedPayment)),
    privateEntryId: await createRecord(
      'ledger/entries',
      buildNewEntry(buildPayment(authorPersonId)),
    ),
    billId: await createRecord('ledger/bills', buildNewBill(sharedPayment)),
    privateBillId: await createRecord('ledger/bills', buildNewBill(buildPayment(authorPersonId))),
    sonId: await createRecord('people', buildNewRelative(authorPersonId, { kind: 'son' })),
    husbandId: await createRecord('people', buildNewRelative(authorPersonId, { kind: 'husband' })),
    reportId: await createRecord(
      'reports',
      { targetType: 'message', targetId: familyMessageId, reason: 'scam', details: '' },
      peer,
    ),
    invitationId: (await inviteAccount(author, spaceId, invitee.row.accountId)).json<{
      id: string;
    }>().id,
    joinRequestId: String(
      (await confirmJoin(await server.createUser(), { code: inviteCode })).invitationId,
    ),
  };
  await createRecord('ledger/months/close', { shared: true, month: CLOSED_MONTH }, admin);
  await sendWrite(author, 'DELETE', `/spaces/${spaceId}/album/items/${ids.deletedItemId}`);
  await sendWrite(creator, 'DELETE', `/spaces/${spaceId}/members/${removed.id}`);
  const { token: linkToken } = await createLink(admin, spaceId);
  return { spaceId, ids, invitee, inviteCode, linkToken };
}
