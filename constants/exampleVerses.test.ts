import { expect, test } from 'vitest';

import { createClassicalScanner } from '../engine/meter/classical/scanner';
import { cleanText } from '../engine/text/clean';
import { readAsset } from '../scripts/dataFiles';
import { EXAMPLE_VERSES } from './exampleVerses';

const scanner = createClassicalScanner(readAsset('engine/classical.bin'));

test.each(EXAMPLE_VERSES)('the example by $poet is sound in its meter', ({ sadr, ajuz, meter }) => {
  expect(scanner.scan({ sadr: cleanText(sadr), ajuz: cleanText(ajuz) })).toMatchObject({
    meter: { id: meter },
    hemistichs: [{ confidence: 1 }, { confidence: 1 }],
  });
});
