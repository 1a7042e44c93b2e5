import { randomUUID } from 'node:crypto';

/** The fixture's clock. It is fixed, so that recall windows and open months never lapse. */
export const FIXTURE_TIME = '2027-03-10T12:00:00.000Z';
export const OCCURRENCE_DATE = '2027-03-15';
export const CLOSED_MONTH = '2027-01';

export const SCHEDULE = {
  startLocal: `${OCCURRENCE_DATE}T09:00`,
  zone: 'Europe/London',
  isAllDay: false,
  repeat: 'weekly',
  repeatInterval: 1,
  repeatWeekdays: [1],
  repeatEndDate: '2028-03-15',
  isLunar: false,
};

export function buildEdit(changes: object) {
  return { changes, baseVersion: 1, editedAt: FIXTURE_TIME };
}

export function buildNewMemo(fields: object = {}) {
  return { id: randomUUID(), title: 'Pills', kind: 10, ...SCHEDULE, ...fields };
}

/** Without `debtorPersonId`, the payment is private. */
export function buildPayment(payerPersonId: string, debtorPersonId?: string) {
  const splits = debtorPersonId
    ? [{ personId: debtorPersonId, amountMinor: 500, shareCount: 1 }]
    : [];
  return { shared: splits.length > 0, amountMinor: 500, currency: 'GBP', payerPersonId, splits };
}

export const ENTRY_DETAILS = {
  category: 'dining',
  date: '2027-03-09',
  note: 'Lunch',
  receiptMediaId: null,
};

export const BILL_DETAILS = {
  name: 'Rent',
  category: 'home',
  dayOfMonth: 20,
  zone: 'Europe/London',
  active: true,
};

export function buildNewEntry(payment: object, fields: object = {}) {
  return { id: randomUUID(), kind: 'expense', ...payment, ...ENTRY_DETAILS, ...fields };
}

export function buildNewBill(payment: object) {
  return { id: randomUUID(), ...payment, ...BILL_DETAILS };
}

export const PERSON_DETAILS = {
  name: 'Leo',
  gender: 'm',
  birthday: { month: 2, day: 29, isLunar: false },
  isDeceased: false,
};

export function buildNewRelative(anchorPersonId: string, relationship: object) {
  return { id: randomUUID(), ...PERSON_DETAILS, colorIndex: 3, anchorPersonId, relationship };
}
