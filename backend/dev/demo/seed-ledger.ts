import { randomUUID } from 'node:crypto';

import {
  createWeightedSplits,
  MAX_BILL_DAY,
  type LedgerCategory,
} from '../../src/domain/ledger.ts';
import {
  addDays,
  getDateInMonth,
  getMonthOfDate,
  parseDateParts,
  shiftMonth,
} from '../../src/domain/local-date.ts';
import { getLocalDate } from '../../src/domain/time-zone.ts';
import { BillsService } from '../../src/ledger/bills.service.ts';
import { insertEntry } from '../../src/ledger/entries.repository.ts';
import { EntriesService } from '../../src/ledger/entries.service.ts';
import { MonthsService } from '../../src/ledger/months.service.ts';
import { SpaceWriter } from '../../src/sync/space-writer.ts';
import { uploadDemoFile } from '../media/upload-demo-file.ts';
import { DEMO_MEMBERS, type DemoFamily, type DemoMemberKey, type DemoText } from './demo-family.ts';
import { drawReceipt, GROCERY_RECEIPT_LINES } from './draw-receipt.ts';

const CURRENCY = 'GBP';
const ZONE = DEMO_MEMBERS.mei.timeZone;

type DemoEntry = [
  daysAgo: number,
  payer: DemoMemberKey,
  category: LedgerCategory,
  amountMinor: number,
  note: DemoText | null,
  sharing?: 'split' | 'private',
];

const RECENT_ENTRIES: DemoEntry[] = [
  [9, 'wei', 'home', 72000, ['Mortgage', '房贷', '房貸']],
  [8, 'mei', 'groceries', 11834, ['Weekly shop', '每周采购', '每週採買']],
  [6, 'wei', 'dining', 6480, ['Dim sum with Grandma', '陪奶奶喝早茶', '陪奶奶飲茶'], 'split'],
  [
    5,
    'mei',
    'gifts',
    4500,
    ['Wei’s birthday present', '给张伟的生日礼物', '給張偉的生日禮物'],
    'private',
  ],
  [4, 'mei', 'health', 8626, ['Leo’s glasses', '给孩子配眼镜', '幫孩子配眼鏡'], 'split'],
  [3, 'anna', 'leisure', 2400, ['Cinema', '看电影', '看電影']],
  [2, 'mei', 'dining', 420, ['Coffee', '咖啡', '咖啡'], 'private'],
  [2, 'wei', 'utilities', 4205, ['Water', '水费', '水費']],
  [1, 'mei', 'transport', 14800, ['Train tickets', '火车票', '火車票']],
  [0, 'wei', 'education', 1840, ['Swimming lesson', '游泳课', '游泳課']],
];

/** Spending in each of the five months before this one, the latest first. */
const MONTHLY_AMOUNTS: [LedgerCategory, number[]][] = [
  ['home', [72000, 72000, 72000, 72000, 72000]],
  ['groceries', [68420, 54310, 57985, 51240, 49875]],
  ['dining', [31250, 18640, 22410, 16980, 27530]],
  ['transport', [22760, 19420, 17300, 21150, 38900]],
  ['shopping', [64290, 35180, 41975, 23400, 30615]],
];

export async function seedLedger(family: DemoFamily): Promise<void> {
  const { mei, wei } = family.members;
  const today = getLocalDate(new Date(), ZONE);
  const month = getMonthOfDate(today);
  const couple = [mei, wei].map(({ personId }) => ({ personId, shareCount: 1 }));

  const recentEntries = RECENT_ENTRIES.map(
    ([daysAgo, payer, category, amountMinor, note, sharing]) => ({
      payer: family.members[payer],
      category,
      amountMinor,
      date: addDays(today, -daysAgo),
      note: note && family.selectText(note),
      shared: sharing !== 'private',
      splits: sharing === 'split' ? createWeightedSplits(amountMinor, couple) : [],
    }),
  );
  const earlierEntries = MONTHLY_AMOUNTS.flatMap(([category, amountsMinor], categoryIndex) =>
    amountsMinor.map((amountMinor, monthIndex) => ({
      payer: categoryIndex % 2 === 0 ? wei : mei,
      category,
      amountMinor,
      date: getDateInMonth(shiftMonth(month, -1 - monthIndex), 1 + categoryIndex * 5),
      shared: true,
      splits: [],
    })),
  );
  await family.getService(SpaceWriter).applySystemWrite(family.spaceId, async (write) => {
    for (const { payer, ...entry } of [...earlierEntries, ...recentEntries]) {
      const payment = {
        kind: 'expense',
        currency: CURRENCY,
        payerPersonId: payer.personId,
      } as const;
      await insertEntry(write, { ...entry, ...payment, ownerId: payer.userId });
    }
  });

  const receiptMediaId = await uploadDemoFile(
    family,
    'mei',
    await drawReceipt(GROCERY_RECEIPT_LINES),
  );
  await family.getService(EntriesService).createEntry(mei, {
    id: randomUUID(),
    kind: 'expense',
    shared: true,
    amountMinor: 6275,
    currency: CURRENCY,
    category: 'groceries',
    date: today,
    note: null,
    payerPersonId: mei.personId,
    splits: createWeightedSplits(6275, couple),
    receiptMediaId,
  });

  const months = family.getService(MonthsService);
  await months.setBudget(mei, {
    shared: true,
    month: shiftMonth(month, -5),
    currency: CURRENCY,
    limitMinor: 240000,
  });
  await months.closeMonth(mei, { shared: true, month: shiftMonth(month, -2) });

  const bills: [DemoText, number, number][] = [
    [['Electricity', '电费', '電費'], 9600, 3],
    [['Broadband', '宽带', '網路費'], 3499, 16],
  ];
  for (const [name, amountMinor, daysAhead] of bills) {
    const { day } = parseDateParts(addDays(today, daysAhead));
    await family.getService(BillsService).createBill(mei, {
      id: randomUUID(),
      name: family.selectText(name),
      shared: true,
      amountMinor,
      currency: CURRENCY,
      category: 'utilities',
      payerPersonId: mei.personId,
      splits: createWeightedSplits(amountMinor, couple),
      dayOfMonth: day > MAX_BILL_DAY ? 1 : day,
      zone: ZONE,
      active: true,
    });
  }
}
