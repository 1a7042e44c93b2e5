/** `decimalText` is written unescaped, so that a spreadsheet reads a negative amount as a number. */
export type CsvCell = string | { decimalText: string };

/** Without a byte order mark, Excel decodes UTF-8 with the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

function formatCell(cell: CsvCell): string {
  if (typeof cell !== 'string') return cell.decimalText;
  const text = FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** RFC 4180 text. A cell that a spreadsheet would evaluate as a formula gets a leading apostrophe. */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}
