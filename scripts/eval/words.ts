import { readTable } from '../dataFiles';
import { loadWordAnalyser } from '../engine/words';

/** Prints how often the analyser finds the labelled root and has a meaning, on each word set. */
export function evalWords(dataDir: string): void {
  const analyser = loadWordAnalyser();
  for (const name of ['classical', 'modern']) {
    const cases = readTable<'word' | 'roots'>(dataDir, `words/roots-${name}.tsv`).map((row) => {
      const outcome = analyser.analyse(row.word);
      const analyses = 'analyses' in outcome ? outcome.analyses : [];
      const labels = row.roots.split('|');
      const rank = analyses.findIndex(({ root }) => labels.includes(root.replaceAll(' ', '')));
      return { rank, best: analyses.at(0) };
    });
    const percent = (holds: (result: (typeof cases)[number]) => unknown) =>
      `${((100 * cases.filter(holds).length) / cases.length).toFixed(1)}%`;
    console.log(
      `words, ${name}: first root ${percent(({ rank }) => rank === 0)},`,
      `among five ${percent(({ rank }) => rank >= 0)},`,
      `a meaning ${percent(({ best }) => best?.meaning)},`,
      `its own gloss ${percent(({ best }) => best && !best.isApproximate)}`,
    );
  }
}
