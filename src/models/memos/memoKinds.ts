export const KIND_GROUPS = ['everyday', 'health', 'children', 'family', 'travel', 'admin'] as const;

export type KindGroup = (typeof KIND_GROUPS)[number];

/** Indexes into the theme's six accent colours. */
const [TEAL, BLUE, ROSE, AMBER, VIOLET, GREEN] = [0, 1, 2, 3, 4, 5];

/** A memo stores its kind as the 1-based position in this list, so the order is fixed. */
const KIND_ROWS = [
  ['everyday', 'general', 'bookmark-outline', TEAL],
  ['everyday', 'shopping', 'cart-outline', GREEN],
  ['everyday', 'cooking', 'flame-outline', AMBER],
  ['everyday', 'cleaning', 'sparkles-outline', TEAL],
  ['everyday', 'laundry', 'shirt-outline', BLUE],
  ['everyday', 'delivery', 'cube-outline', AMBER],
  ['everyday', 'homeRepair', 'hammer-outline', VIOLET],
  ['everyday', 'petCare', 'paw-outline', AMBER],
  ['everyday', 'gardening', 'leaf-outline', GREEN],
  ['health', 'medicine', 'medkit-outline', ROSE],
  ['health', 'doctor', 'pulse-outline', ROSE],
  ['health', 'dentist', 'medical-outline', TEAL],
  ['health', 'checkUp', 'clipboard-outline', BLUE],
  ['health', 'vaccination', 'bandage-outline', VIOLET],
  ['health', 'hospitalVisit', 'bed-outline', ROSE],
  ['health', 'exercise', 'barbell-outline', GREEN],
  ['health', 'elderCare', 'heart-outline', ROSE],
  ['children', 'schoolRun', 'school-outline', BLUE],
  ['children', 'homework', 'book-outline', VIOLET],
  ['children', 'exam', 'pencil-outline', AMBER],
  ['children', 'parentsMeeting', 'easel-outline', BLUE],
  ['children', 'lesson', 'musical-notes-outline', TEAL],
  ['children', 'childcare', 'balloon-outline', ROSE],
  ['family', 'familyMeal', 'restaurant-outline', AMBER],
  ['family', 'visit', 'home-outline', GREEN],
  ['family', 'call', 'call-outline', TEAL],
  ['family', 'birthday', 'happy-outline', AMBER],
  ['family', 'anniversary', 'wine-outline', ROSE],
  ['family', 'wedding', 'diamond-outline', VIOLET],
  ['family', 'festival', 'moon-outline', ROSE],
  ['family', 'memorial', 'flower-outline', BLUE],
  ['family', 'gift', 'gift-outline', VIOLET],
  ['travel', 'trip', 'map-outline', GREEN],
  ['travel', 'flightOrTrain', 'airplane-outline', BLUE],
  ['travel', 'outing', 'sunny-outline', AMBER],
  ['travel', 'carService', 'car-outline', TEAL],
  ['admin', 'bill', 'receipt-outline', AMBER],
  ['admin', 'documentRenewal', 'id-card-outline', VIOLET],
  ['admin', 'work', 'briefcase-outline', BLUE],
] as const;

export type KindKey = (typeof KIND_ROWS)[number][1];

function createKind([group, key, icon, colorIndex]: (typeof KIND_ROWS)[number], index: number) {
  return { id: index + 1, group, key, icon, colorIndex };
}

export type MemoKind = ReturnType<typeof createKind>;

export const MEMO_KINDS: readonly MemoKind[] = KIND_ROWS.map(createKind);
export const GENERAL_KIND = createKind(KIND_ROWS[0], 0);

/** An `id` that a later release added falls back to the general kind. */
export function getKind(id: number): MemoKind {
  return MEMO_KINDS[id - 1] ?? GENERAL_KIND;
}

export function getKindByKey(key: KindKey): MemoKind {
  return MEMO_KINDS.find((kind) => kind.key === key) ?? GENERAL_KIND;
}
