/** Label words that OCR misreads are corrected to. "charge" is here so that it is not "change". */
const LABEL_WORDS = (
  'total subtotal amount payable balance rounded rounding cash change charge tendered received ' +
  'accepted payment discount inclusive including excluding'
).split(' ');
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const DIGIT_BY_LETTER: Record<string, string> = { o: '0', l: '1', i: '1', s: '5', b: '8' };
const AMOUNT_WITH_LETTERS = /(^|[^a-z]|rm)([\dolisb]{1,5}[.,] ?[\dolisb]{2})(?![a-z\d])/g;

function getEditDistance(source: string, target: string): number {
  let previousRow = Array.from({ length: target.length + 1 }, (_, index) => index);
  for (const [sourceIndex, sourceCharacter] of [...source].entries()) {
    const row = [sourceIndex + 1];
    for (const [index, targetCharacter] of [...target].entries()) {
      const substitution = Number(previousRow[index]) + Number(sourceCharacter !== targetCharacter);
      row.push(Math.min(substitution, Number(previousRow[index + 1]) + 1, Number(row[index]) + 1));
    }
    previousRow = row;
  }
  return Number(previousRow.at(-1));
}

function correctWord(word: string): string {
  if (LABEL_WORDS.includes(word)) return word;
  const letters = word.replace(/0/g, 'o').replace(/[1!]/g, 'l');
  const isNear = (label: string) =>
    getEditDistance(letters, label) <= (label.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1);
  return LABEL_WORDS.find(isNear) ?? word;
}

function correctDigits(amount: string): string {
  if (!/\d/.test(amount)) return amount;
  return amount.replace(/[a-z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** Lower-cases a recognized `line` and repairs common OCR errors in its labels and amounts. */
export function correctReceiptLine(line: string): string {
  return line
    .normalize('NFKC')
    .toLowerCase()
    .replace(/([\u4e00-\u9fff])\s+(?=[\u4e00-\u9fff])/g, '$1')
    .replace(AMOUNT_WITH_LETTERS, (_, prefix: string, text: string) => prefix + correctDigits(text))
    .replace(/(\d) ?([.,]) ?(?=\d{2}(?!\d))/g, '$1$2')
    .replace(/\b[a-z][a-z01]{2,}[a-z1!]/g, correctWord)
    .trim();
}
