/**
 * Returns up to `length` ASCII digits of typed or pasted `text`. Full-width digits are converted.
 * In a pasted sentence, a run of exactly `length` digits is preferred to the other numbers.
 */
export function extractDigits(text: string, length: number): string {
  const digitRuns: string[] = text.normalize('NFKC').match(/\d+/g) ?? [];
  return digitRuns.find((run) => run.length === length) ?? digitRuns.join('').slice(0, length);
}
