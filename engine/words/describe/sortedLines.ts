const NEWLINE = 10;
const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** Compares the start of the line at `at` with `prefix`: 0 when the line begins with it. */
function compare(bytes: Uint8Array, at: number, prefix: Uint8Array): number {
  for (let i = 0; i < prefix.length; i++) {
    const difference = (bytes[at + i] ?? -1) - prefix[i];
    if (difference) return difference;
  }
  return 0;
}

function lineAfter(bytes: Uint8Array, at: number): number {
  while (at < bytes.length && bytes[at] !== NEWLINE) at++;
  return at + 1;
}

/** The last cell of the row that starts with these cells, in a UTF-8 table sorted by its bytes. */
export function findRow(bytes: Uint8Array, ...cells: string[]): string | undefined {
  const prefix = encoder.encode(`${cells.join('\t')}\t`);
  let low = 0;
  let high = bytes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    let line = middle;
    while (line > low && bytes[line - 1] !== NEWLINE) line--;
    if (compare(bytes, line, prefix) < 0) low = lineAfter(bytes, middle);
    else high = line;
  }
  if (compare(bytes, low, prefix) !== 0) return undefined;
  return decoder.decode(bytes.subarray(low + prefix.length, lineAfter(bytes, low))).trimEnd();
}
