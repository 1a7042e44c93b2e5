/** A memo stores its kind's 1-based position in this list, so the order is fixed. */
export const MEMO_KIND_GROUPS = {
  everyday: [
    'general',
    'shopping',
    'cooking',
    'cleaning',
    'laundry',
    'delivery',
    'homeRepair',
    'petCare',
    'gardening',
  ],
  health: [
    'medicine',
    'doctor',
    'dentist',
    'checkUp',
    'vaccination',
    'hospitalVisit',
    'exercise',
    'elderCare',
  ],
  children: ['schoolRun', 'homework', 'exam', 'parentsMeeting', 'lesson', 'childcare'],
  family: [
    'familyMeal',
    'visit',
    'call',
    'birthday',
    'anniversary',
    'wedding',
    'festival',
    'memorial',
    'gift',
  ],
  travel: ['trip', 'flightOrTrain', 'outing', 'carService'],
  admin: ['bill', 'documentRenewal', 'work'],
} as const;

export type MemoKindGroup = keyof typeof MEMO_KIND_GROUPS;
export type MemoKindKey = (typeof MEMO_KIND_GROUPS)[MemoKindGroup][number];

export const MEMO_KIND_KEYS: readonly MemoKindKey[] = Object.values(MEMO_KIND_GROUPS).flat();

export function getMemoKindNumber(key: MemoKindKey): number {
  return MEMO_KIND_KEYS.indexOf(key) + 1;
}

/** A kind that a newer server added shows as `general`. */
export function getMemoKindKey(kind: number): MemoKindKey {
  return MEMO_KIND_KEYS[kind - 1] ?? 'general';
}
