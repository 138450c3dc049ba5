import { expect, test } from 'vitest';

import { readAsset } from '../../../scripts/dataFiles';
import { loadMorphology } from '../../../scripts/engine/words';
import { citationOf } from '../grammar/build';
import { findRow } from './sortedLines';

const read = (name) => readAsset(`lexicon/${name}.txt`);
const rowsOf = (bytes) =>
  new TextDecoder()
    .decode(bytes)
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));

test.each(['root-senses', 'verb-glosses', 'noun-glosses'])(
  'every row of %s can be found',
  (name) => {
    const bytes = read(name);
    expect(
      rowsOf(bytes).filter((row) => findRow(bytes, ...row.slice(0, -1)) !== row.at(-1)),
    ).toEqual([]);
    expect(['ء', 'كتبب', 'ييي ي'].map((key) => findRow(bytes, key))).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  },
);

test.each(['verb-glosses', 'noun-glosses'])(
  '%s spells each lemma as the grammar does',
  (name) => {
    const { model } = loadMorphology().reader.lexicon;
    const strays = rowsOf(read(name)).filter(
      ([root, lemma]) => !model.family(root).some((lexeme) => citationOf(lexeme) === lemma),
    );
    expect(strays).toEqual([]);
  },
  60_000,
);
