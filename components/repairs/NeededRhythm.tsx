import { REPAIRS } from '../../constants/strings/rewording';
import type { Break, BreakKind, HemistichScan } from '../../engine/meter/types';
import { inReadingOrder } from '../meter/inReadingOrder';
import { Notice } from '../ui/Notice';

const PLACES: Partial<Record<BreakKind, (word: string) => string>> = {
  missingBefore: REPAIRS.before,
  missingAfter: REPAIRS.after,
  swappedWords: REPAIRS.inPlaceOfPair,
};

/** What the poet has to supply where no repair is good enough. */
export function NeededRhythm({ hemistich }: { hemistich: HemistichScan }) {
  function describe({ kind, word, expectedPattern, footIndex }: Break) {
    const pattern = expectedPattern || hemistich.feet[footIndex].expectedPattern;
    const place = expectedPattern ? (PLACES[kind] ?? REPAIRS.inPlaceOf) : REPAIRS.inFootOf;
    return REPAIRS.needs(inReadingOrder(pattern), place(word));
  }

  return (
    <Notice
      icon="music"
      title={REPAIRS.nothingGood}
      message={hemistich.breaks.map(describe).join('\n')}
    />
  );
}
