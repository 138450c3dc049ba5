import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

/** A bundled asset's bytes, in a buffer of their own as on a phone. Scripts run from the root. */
export function readAsset(name: string): Uint8Array {
  return new Uint8Array(readFileSync(join('assets', name)));
}

/** The rows of an unquoted TSV table of the language data, keyed by its header. */
export function readTable<Column extends string>(
  dataDir: string,
  name: string,
): Record<Column, string>[] {
  const bytes = readFileSync(join(dataDir, name));
  const text = (name.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
  const [header, ...lines] = text.split('\n').filter(Boolean);
  const columns = header.split('\t');
  return lines.map((line) => {
    const cells = line.split('\t');
    const entries = columns.map((column, index) => [column, cells[index] ?? '']);
    return Object.fromEntries(entries) as Record<Column, string>;
  });
}
