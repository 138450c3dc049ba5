/** Bytes as shipped, or floats in the same units while they are being learned. */
export type Table = Int8Array | Float32Array;

const TABLE_NAMES = [
  'memory',
  'embeddings',
  'outputs',
  'vowels',
  'junctions',
  'line',
  'verse',
  'rhymed',
] as const;

/**
 * All that a mode has learned: the reader's three tables, the vowel and junction classifiers,
 * and the costs of each layout's automaton.
 */
export type Weights = Record<(typeof TABLE_NAMES)[number], Table>;

const HEADER_BYTES = 4 * TABLE_NAMES.length;

/** Views of a weights file, which holds each table's length and then the tables. */
export function openWeights(bytes: Uint8Array): Weights {
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  let offset = bytes.byteOffset + HEADER_BYTES;
  const tables = TABLE_NAMES.map((name, index) => {
    const table = new Int8Array(bytes.buffer, offset, header.getUint32(4 * index));
    offset += table.length;
    return [name, table];
  });
  return Object.fromEntries(tables);
}

export function packWeights(weights: Weights): Uint8Array {
  const tables = TABLE_NAMES.map((name) => weights[name]);
  const bytes = new Uint8Array(tables.reduce((sum, table) => sum + table.length, HEADER_BYTES));
  const view = new DataView(bytes.buffer);
  let offset = HEADER_BYTES;
  tables.forEach((table, index) => {
    view.setUint32(4 * index, table.length);
    for (const value of table)
      view.setInt8(offset++, Math.max(-127, Math.min(127, Math.round(value))));
  });
  return bytes;
}
