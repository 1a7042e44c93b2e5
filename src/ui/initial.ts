const LEADING_HAN_PATTERN = /^[\u3400-\u9fff\u{20000}-\u{323af}]+/u;

/**
 * Returns the character that stands for `name`: its first letter, or the last character of a
 * Chinese name, whose first is the surname that the family shares.
 */
export function getInitial(name: string): string {
  const trimmedName = name.trim().normalize('NFC');
  const hanName = LEADING_HAN_PATTERN.exec(trimmedName)?.[0];
  const initial = hanName ? Array.from(hanName).at(-1) : Array.from(trimmedName.toUpperCase())[0];
  return initial ?? '';
}
