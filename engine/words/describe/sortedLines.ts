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
  const end = bytes.indexOf(NEWLINE, at);
  return end < 0 ? bytes.length : end + 1;
}

/** The other cells of each row whose first cell is `key`, in a UTF-8 table sorted by its bytes. */
export function rowsWithKey(bytes: Uint8Array, key: string): string[][] {
  const prefix = encoder.encode(`${key}\t`);
  let low = 0;
  let high = bytes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const line = middle > low ? bytes.lastIndexOf(NEWLINE, middle - 1) + 1 : low;
    if (compare(bytes, line, prefix) < 0) low = lineAfter(bytes, line);
    else high = line;
  }
  let end = low;
  while (end < bytes.length && compare(bytes, end, prefix) === 0) end = lineAfter(bytes, end);
  if (end === low) return [];
  const lines = decoder.decode(bytes.subarray(low, end)).trimEnd().split('\n');
  return lines.map((line) => line.split('\t').slice(1));
}
