import type { Line } from '../../engine/poem/scanPoem';
import { classicalRhyme, vernacularRhyme, type PoemRhyme } from '../../engine/rhyme/poemRhyme';
import { validateHemistich } from '../../engine/text/hemistich';
import { stripMarks } from '../../engine/text/marks';
import { readTable } from '../dataFiles';

type Verses = Required<Line>[];

function readPoems(dataDir: string, folder: string): Verses[] {
  const rows = readTable<'poem_id' | 'sadr' | 'ajuz'>(dataDir, `${folder}/train-unlabelled.tsv.gz`);
  const poems = new Map<string, Verses>();
  for (const row of rows) {
    const [sadr, ajuz] = [row.sadr, row.ajuz].map(validateHemistich);
    if (!sadr.ok || !ajuz.ok) continue;
    poems.set(row.poem_id, [
      ...(poems.get(row.poem_id) ?? []),
      { sadr: sadr.text, ajuz: ajuz.text },
    ]);
  }
  return [...poems.values()].filter((verses) => verses.length >= 3);
}

const percent = (answers: boolean[]) =>
  `${((100 * answers.filter(Boolean).length) / answers.length).toFixed(2)}%`;

function measure(poems: Verses[], judge: (poem: Verses) => PoemRhyme, half: 'last' | 'sadr') {
  const rhymes = poems.map(judge);
  const rawis = rhymes.map((rhyme) => (half === 'last' ? rhyme.rawi : rhyme.sadrRawi));
  const flags = rhymes.flatMap(({ verses }) => verses.map((verse) => Boolean(verse[half]?.strays)));
  // A poem's second verse gives way to that of the next poem, where their rawīs differ.
  const caught = poems.flatMap(([first, , ...rest], n) => {
    if (!rawis[n] || !rawis[n + 1] || rawis[n] === rawis[n + 1]) return [];
    const field = half === 'last' ? 'ajuz' : 'sadr';
    const planted = { ...poems[n][1], [field]: poems[n + 1][1][field] };
    return Boolean(judge([first, planted, ...rest]).verses[1][half]?.strays);
  });
  return {
    poems: poems.length,
    verses: flags.length,
    flagged: percent(flags),
    'planted, caught': percent(caught),
  };
}

/** How often real poems are flagged for their rhyme, and how often a foreign line is caught. */
export function evalPoems(dataDir: string): void {
  const classical = readPoems(dataDir, 'verse');
  const bare = classical.map((verses) =>
    verses.map(({ sadr, ajuz }) => ({ sadr: stripMarks(sadr), ajuz: stripMarks(ajuz) })),
  );
  const vernacular = readPoems(dataDir, 'vernacular');
  console.table({
    'classical, as typed': measure(classical, classicalRhyme, 'last'),
    'classical, bare': measure(bare, classicalRhyme, 'last'),
    'vernacular ʿajuz': measure(vernacular, vernacularRhyme, 'last'),
    'vernacular ṣadr': measure(vernacular, vernacularRhyme, 'sadr'),
  });
}
