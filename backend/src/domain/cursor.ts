/** A position in one space's change feed. A database restore replaces `epoch`. */
export interface Cursor {
  epoch: string;
  version: number;
}

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

export function parseCursor(cursor: string): Cursor {
  const [epoch = '', version] = cursor.split('.');
  return { epoch, version: Number(version) };
}
