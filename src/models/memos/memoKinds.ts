import {
  getMemoKindKey,
  getMemoKindNumber,
  MEMO_KIND_GROUPS,
  type MemoKindGroup,
  type MemoKindKey,
} from '@domain/memos/memo-kinds';

/** Indexes into the theme's six accent colours. */
const [TEAL, BLUE, ROSE, AMBER, VIOLET, GREEN] = [0, 1, 2, 3, 4, 5];

const KIND_STYLES = {
  general: ['bookmark-outline', TEAL],
  shopping: ['cart-outline', GREEN],
  cooking: ['flame-outline', AMBER],
  cleaning: ['sparkles-outline', TEAL],
  laundry: ['shirt-outline', BLUE],
  delivery: ['cube-outline', AMBER],
  homeRepair: ['hammer-outline', VIOLET],
  petCare: ['paw-outline', AMBER],
  gardening: ['leaf-outline', GREEN],
  medicine: ['medkit-outline', ROSE],
  doctor: ['pulse-outline', ROSE],
  dentist: ['medical-outline', TEAL],
  checkUp: ['clipboard-outline', BLUE],
  vaccination: ['bandage-outline', VIOLET],
  hospitalVisit: ['bed-outline', ROSE],
  exercise: ['barbell-outline', GREEN],
  elderCare: ['heart-outline', ROSE],
  schoolRun: ['school-outline', BLUE],
  homework: ['book-outline', VIOLET],
  exam: ['pencil-outline', AMBER],
  parentsMeeting: ['easel-outline', BLUE],
  lesson: ['musical-notes-outline', TEAL],
  childcare: ['balloon-outline', ROSE],
  familyMeal: ['restaurant-outline', AMBER],
  visit: ['home-outline', GREEN],
  call: ['call-outline', TEAL],
  birthday: ['happy-outline', AMBER],
  anniversary: ['wine-outline', ROSE],
  wedding: ['diamond-outline', VIOLET],
  festival: ['moon-outline', ROSE],
  memorial: ['flower-outline', BLUE],
  gift: ['gift-outline', VIOLET],
  trip: ['map-outline', GREEN],
  flightOrTrain: ['airplane-outline', BLUE],
  outing: ['sunny-outline', AMBER],
  carService: ['car-outline', TEAL],
  bill: ['receipt-outline', AMBER],
  documentRenewal: ['id-card-outline', VIOLET],
  work: ['briefcase-outline', BLUE],
} as const satisfies Record<MemoKindKey, readonly [icon: string, colorIndex: number]>;

export const KIND_GROUPS = Object.keys(MEMO_KIND_GROUPS) as MemoKindGroup[];

export function getKindByKey(key: MemoKindKey) {
  const [icon, colorIndex] = KIND_STYLES[key];
  return { id: getMemoKindNumber(key), key, icon, colorIndex };
}

export type MemoKind = ReturnType<typeof getKindByKey>;

/** `id` is the number that a memo stores in `kind`. */
export function getKind(id: number): MemoKind {
  return getKindByKey(getMemoKindKey(id));
}

export function listGroupKinds(group: MemoKindGroup): MemoKind[] {
  return MEMO_KIND_GROUPS[group].map(getKindByKey);
}
