import { randomUUID } from 'node:crypto';

import { createVideo } from '../media-files.ts';
import {
  ADMIN_ONLY,
  type CreateCaseTable,
  OTHER_MEMBERS,
  type OperationCase,
} from './operation-case.ts';
import {
  BILL_DETAILS,
  buildEdit,
  buildNewBill,
  buildNewEntry,
  buildNewMemo,
  buildNewRelative,
  buildPayment,
  CLOSED_MONTH,
  ENTRY_DETAILS,
  FIXTURE_TIME,
  OCCURRENCE_DATE,
  PERSON_DETAILS,
  SCHEDULE,
} from './request-bodies.ts';

const AUTHOR_ONLY: OperationCase = { deniedActors: OTHER_MEMBERS };
const AUTHOR_OR_ADMIN: OperationCase = { deniedActors: ['bystander'] };

export const createMemoCases: CreateCaseTable = ({ ids }) => {
  const fields = {
    title: 'Dentist',
    kind: 12,
    place: 'High Street',
    notes: 'Bring the form',
    assigneePersonId: ids.peerPersonId,
    reminderOffsets: [30],
    alarmStyle: true,
    photoId: ids.uploadId,
    private: false,
  };
  const occurrenceDate = OCCURRENCE_DATE;
  const sharedMemo = { path: { memoId: ids.memoId } };
  const privateMemo = { ...AUTHOR_ONLY, path: { memoId: ids.privateMemoId } };
  const privateOccurrence = { ...AUTHOR_ONLY, path: { memoId: ids.privateMemoId, occurrenceDate } };
  const deletionCases = [
    { ...AUTHOR_OR_ADMIN, ...sharedMemo, body: { scope: 'this', occurrenceDate } },
    { ...privateMemo, body: { scope: 'all' } },
  ];
  return {
    createMemo: { body: buildNewMemo({ ...fields, createdAt: FIXTURE_TIME }) },
    editMemo: [
      {
        ...sharedMemo,
        body: {
          scope: 'following',
          occurrenceDate: '2027-03-22',
          ...buildEdit({ ...fields, schedule: SCHEDULE }),
        },
      },
      { ...AUTHOR_ONLY, ...sharedMemo, body: buildEdit({ private: true }) },
      { ...privateMemo, body: buildEdit({ title: 'Gift' }) },
    ],
    deleteMemo: deletionCases,
    restoreMemo: deletionCases,
    applyOccurrenceAction: {
      ...privateOccurrence,
      body: { action: 'complete', actedAt: FIXTURE_TIME },
    },
    listReminderDeliveries: privateOccurrence,
    setMemoSubscription: { ...privateMemo, body: { offsets: [5], followUpMinutes: 30 } },
  };
};

export const createChatCases: CreateCaseTable = ({ spaceId, ids, actors }) => {
  const group = { ...AUTHOR_ONLY, path: { chatId: ids.groupId } };
  const groupMessage = { ...AUTHOR_ONLY, path: { messageId: ids.groupMessageId } };
  const familyMessage = { path: { messageId: ids.familyMessageId } };
  const text = {
    id: randomUUID(),
    body: 'Hello',
    replyToId: ids.groupMessageId,
    mentionedUserIds: [ids.peerUserId],
  };
  const ignoredMention = { ignoredIdFields: ['body.mentionedUserIds.0'] };
  const ignoredMember = { ignoredIdFields: ['body.memberIds.0'] };
  const command = { spaceId, idempotencyKey: randomUUID() };
  const report = { id: randomUUID(), reason: 'other', details: 'Unkind' };
  return {
    createGroup: {
      ...ignoredMember,
      body: { id: randomUUID(), name: 'Trip', memberIds: [ids.peerUserId] },
    },
    renameGroup: { ...group, body: { name: 'Trip' } },
    addGroupMembers: {
      ...group,
      ...ignoredMember,
      body: { memberIds: [ids.peerUserId, actors.admin.id] },
    },
    leaveGroup: group,
    setChatMuted: { ...group, body: { isMuted: true } },
    // For a chat that the user is not in, the request does nothing.
    markChatRead: { path: group.path, ignoredIdFields: ['path.chatId'], body: { readSequence: 1 } },
    listMessages: { ...group, query: { beforeSequence: 5, limit: 10 } },
    sendMessage: [
      { ...group, ...ignoredMention, body: text },
      { ...group, body: { id: randomUUID(), mediaId: ids.uploadId, waveform: [50] } },
    ],
    getMessage: groupMessage,
    removeMessage: { ...ADMIN_ONLY, ...familyMessage },
    deleteMessageAttachment: [groupMessage, { ...AUTHOR_OR_ADMIN, ...familyMessage }],
    'message.send': {
      ...AUTHOR_ONLY,
      ...ignoredMention,
      body: { ...command, chatId: ids.groupId, ...text },
    },
    'message.recall': { ...AUTHOR_ONLY, body: { ...command, messageId: ids.familyMessageId } },
    nudge: {
      ...AUTHOR_ONLY,
      body: { ...command, chatId: ids.groupId, nudgedUserId: ids.peerUserId },
    },

    blockUser: { path: { userId: ids.peerUserId } },
    unblockUser: { ignoredIdFields: ['path.userId'], path: { userId: ids.peerUserId } },
    createReport: [
      { ...AUTHOR_ONLY, body: { ...report, targetType: 'message', targetId: ids.groupMessageId } },
      { body: { ...report, targetType: 'photo', targetId: ids.albumItemId } },
      { body: { ...report, targetType: 'person', targetId: ids.peerUserId } },
    ],
    resolveReport: {
      ...ADMIN_ONLY,
      path: { reportId: ids.reportId },
      body: { decision: 'remove' },
    },
  };
};

export const createAlbumCases: CreateCaseTable = ({ spaceId, ids, photo }) => {
  const takenLocal = '2027-02-05T22:40:00';
  const item = { ...AUTHOR_OR_ADMIN, path: { itemId: ids.albumItemId } };
  const deletedItem = { ...AUTHOR_ONLY, path: { itemId: ids.deletedItemId } };
  // Deleting an item that the space does not have succeeds, as a repeated deletion does.
  const ignoredIdFields = ['path.itemId'];
  const downloadCases = [ids.groupMediaId, ids.uploadId].map((id) => ({
    ...AUTHOR_ONLY,
    path: { id },
  }));
  return {
    uploadMedia: {
      form: { id: randomUUID(), spaceId, thumbnail: photo.toString('base64'), file: createVideo() },
    },
    downloadMedia: downloadCases,
    downloadThumbnail: downloadCases,
    addAlbumItem: {
      body: {
        id: randomUUID(),
        mediaId: ids.uploadId,
        caption: 'Tea',
        fallbackTakenLocal: takenLocal,
        checksum: 'a1',
      },
    },
    editAlbumItem: { ...item, body: buildEdit({ caption: 'Tea', takenLocal }) },
    deleteAlbumItem: { ...item, ignoredIdFields },
    restoreAlbumItem: deletedItem,
    eraseAlbumItem: { ...deletedItem, ignoredIdFields },
    listLargeFiles: {},
  };
};

export const createLedgerCases: CreateCaseTable = ({ ids }) => {
  const payment = buildPayment(ids.authorPersonId, ids.peerPersonId);
  const receipt = { receiptMediaId: ids.uploadId };
  const entry = { ...AUTHOR_OR_ADMIN, path: { entryId: ids.entryId } };
  const privateEntry = { ...AUTHOR_ONLY, path: { entryId: ids.privateEntryId } };
  const bill = { ...AUTHOR_OR_ADMIN, path: { billId: ids.billId } };
  const privateBill = { ...AUTHOR_ONLY, path: { billId: ids.privateBillId } };
  return {
    createLedgerEntry: { body: buildNewEntry(payment, receipt) },
    editLedgerEntry: [
      {
        ...entry,
        body: buildEdit({ ...ENTRY_DETAILS, ...receipt, payment: { ...payment, kind: 'refund' } }),
      },
      { ...privateEntry, body: buildEdit({ note: 'Gift' }) },
    ],
    deleteLedgerEntry: [entry, privateEntry],
    createRecurringBill: { body: buildNewBill(payment) },
    editRecurringBill: [
      { ...bill, body: buildEdit({ ...BILL_DETAILS, payment }) },
      { ...privateBill, body: buildEdit({ name: 'Gym' }) },
    ],
    deleteRecurringBill: [bill, privateBill],
    setBudget: { body: { shared: true, month: '2027-03', currency: 'GBP', limitMinor: 9000 } },
    closeLedgerMonth: { ...ADMIN_ONLY, body: { shared: true, month: '2027-02' } },
    reopenLedgerMonth: { ...ADMIN_ONLY, body: { shared: true, month: CLOSED_MONTH } },
  };
};

export const createTreeCases: CreateCaseTable = ({ ids }) => {
  const { authorPersonId, peerPersonId, sonId, husbandId } = ids;
  const link = { step: 'child', personId: husbandId };
  const edits = [
    {
      type: 'place',
      personId: peerPersonId,
      anchorPersonId: authorPersonId,
      relationship: { kind: 'sister', age: 'older' },
    },
    { type: 'link', personId: peerPersonId, link },
    { type: 'setMarriageStatus', personId: authorPersonId, spouseId: husbandId, isFormer: true },
    { type: 'orderByAge', olderPersonId: peerPersonId, youngerPersonId: sonId },
    { type: 'remove', personId: sonId },
  ];
  return {
    addRelative: [
      {
        ignoredIdFields: ['body.relationship.links.0.personId'],
        body: buildNewRelative(authorPersonId, { kind: 'son', links: [link] }),
      },
      {
        ignoredIdFields: ['body.relationship.viaPersonId'],
        body: buildNewRelative(authorPersonId, {
          kind: 'grandson',
          side: 'son',
          viaPersonId: sonId,
        }),
      },
    ],
    editPerson: [
      { path: { personId: sonId }, body: buildEdit(PERSON_DETAILS) },
      { ...AUTHOR_ONLY, path: { personId: authorPersonId }, body: buildEdit({ gender: 'f' }) },
    ],
    setCustomTerm: { path: { personId: sonId }, body: { term: 'Bao' } },
    editTree: edits.map((edit) => ({ body: { idSeed: randomUUID(), edit } })),
  };
};
