import { METER } from '../../constants/strings/meter';
import type { ScanQuery } from '../../services/scanning/scanSchema';
import { withSpelling, type ScanOutcome } from '../../services/scanning/scanVerse';
import { filledHalves, type Half } from '../../services/scanning/typedVerse';
import { Suggestions } from '../repairs/Suggestions';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { HemistichCard } from './HemistichCard';
import { VerseNotes } from './VerseNotes';

interface Props {
  outcome: ScanOutcome;
  /** Judges the same verse again, free, in another meter or reading. */
  onRejudge(query: ScanQuery): void;
  /** Fills a field with a suggestion. */
  onReplace(half: Half, text: string): void;
}

export function ScanResult({ outcome, onRejudge, onReplace }: Props) {
  const { query, scan } = outcome;
  return (
    <>
      {filledHalves(query).map((half, index) => (
        <HemistichCard
          key={half}
          outcome={outcome}
          half={half}
          index={index}
          onRespell={(word, spelling) => onRejudge(withSpelling(query, half, word, spelling))}
        >
          {scan.hemistichs[index].breaks.length > 0 && (
            <Suggestions
              outcome={outcome}
              index={index}
              onApply={(text) => onReplace(half, text)}
            />
          )}
        </HemistichCard>
      ))}
      {scan.alternatives.length > 0 && (
        <Notice icon="shuffle" message={METER.alsoFits}>
          {scan.alternatives.map(({ id, form, formName }) => (
            <Chip
              key={formName}
              label={formName}
              onPress={() => onRejudge({ ...query, meter: id, form })}
            />
          ))}
        </Notice>
      )}
      {scan.meter && <VerseNotes outcome={outcome} />}
    </>
  );
}
