import { formatAmountText } from '@domain/money';
import type { ApiClient } from '@src/lib/api/apiClient';
import type { LedgerEntry, Memo, Message } from '@src/lib/api/generated';
import type { RecordQuery, RecordReader } from '@src/store/recordReader';
import { getEffectKey } from '@src/store/records';

import type { NewMutation } from './outbox';

/** The most record keys that the server takes in one request. */
const BATCH_SIZE = 1000;

// Each mutation leaves out the record's attachment, whose file is no longer on this device.

function recreateMemo(memo: Memo): NewMutation {
  const record = { ...memo, photoId: null };
  return {
    operation: 'createMemo',
    body: record,
    label: memo.title,
    effects: [{ action: 'put', type: 'memo', record }],
  };
}

function recreateLedgerEntry(entry: LedgerEntry): NewMutation {
  return {
    operation: 'createLedgerEntry',
    body: { ...entry, receiptMediaId: null },
    label: [
      entry.date,
      formatAmountText(entry.amountMinor, entry.currency),
      entry.currency,
      entry.note ?? '',
    ].join(' '),
    effects: [{ action: 'put', type: 'ledgerEntry', record: { ...entry, receipt: null } }],
  };
}

function recreateMessage(message: Message): NewMutation {
  const { id, chatId, body } = message;
  return {
    operation: 'sendMessage',
    path: { chatId },
    body: { id, body },
    label: body ?? '',
    effects: [{ action: 'put', type: 'message', record: { ...message, replyToId: null } }],
  };
}

/** Returns the writes that recreate this user's memos, ledger entries and texts that a restored server lacks. */
export async function listRecoveryMutations(
  api: ApiClient,
  reader: RecordReader,
  userId: string,
): Promise<NewMutation[]> {
  const createQuery = (condition: string): RecordQuery => ({
    condition: [`sync_state = 'confirmed' and ${condition}`, userId],
  });
  const memos = await reader.listRecords('memo', createQuery("data ->> 'authorId' = ?"));
  // A recurring bill posts its own entries again.
  const entries = await reader.listRecords(
    'ledgerEntry',
    createQuery("data ->> 'ownerId' = ? and data ->> 'recurringBillId' is null"),
  );
  const messages = await reader.listRecords(
    'message',
    createQuery("data ->> 'senderId' = ? and data ->> 'body' is not null"),
  );
  const candidates = [
    ...memos.map(recreateMemo),
    ...entries.map(recreateLedgerEntry),
    ...messages.map(recreateMessage),
  ];

  const candidateKeys = candidates.flatMap((mutation) => mutation.effects.map(getEffectKey));
  const lostIds = new Set<string>();
  for (let index = 0; index < candidateKeys.length; index += BATCH_SIZE) {
    const body = { keys: candidateKeys.slice(index, index + BATCH_SIZE) };
    const { keys } = await api.sendRequest('listLostRecords', {
      path: { spaceId: reader.spaceId },
      body,
    });
    for (const { id } of keys) lostIds.add(id);
  }
  return candidates.filter((mutation) =>
    mutation.effects.some((effect) => lostIds.has(getEffectKey(effect).id)),
  );
}
