import sharp from 'sharp';

type ReceiptLine = readonly [label: string, amountText?: string];

const WIDTH = 720;
const MARGIN = 56;
const LINE_HEIGHT = 60;

export const GROCERY_RECEIPT_LINES: readonly ReceiptLine[] = [
  ['OAK LANE MARKET'],
  ['Jasmine rice', '18.50'],
  ['Sea bass', '24.80'],
  ['Pak choi', '6.45'],
  ['Oranges', '15.00'],
  ['SUBTOTAL', '64.75'],
  ['Savings', '-2.00'],
  ['TOTAL', '62.75'],
  ['CASH', '70.00'],
  ['CHANGE', '7.25'],
];

/** Draws a till receipt as a JPEG, in the system's sans-serif font. */
export function drawReceipt(lines: readonly ReceiptLine[]): Promise<Buffer> {
  const height = lines.length * LINE_HEIGHT + 2 * MARGIN;
  const rows = lines.map(([label, amountText = ''], index) => {
    const y = MARGIN + (index + 0.7) * LINE_HEIGHT;
    return `<text x="${MARGIN}" y="${y}">${label}</text>
      <text x="${WIDTH - MARGIN}" y="${y}" text-anchor="end">${amountText}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}">
    <rect width="100%" height="100%" fill="#f6f3ec"/>
    <g font-family="sans-serif" font-size="32" fill="#333">${rows.join('')}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
