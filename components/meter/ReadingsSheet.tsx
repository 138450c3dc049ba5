import { useEffect, useState } from 'react';

import { METER } from '../../constants/strings/meter';
import { useEngines } from '../../contexts/EnginesContext';
import type { WordReadingOption } from '../../engine/meter/types';
import { stripMarks } from '../../engine/text/marks';
import { toRequest, type ScanOutcome } from '../../services/scanning/scanVerse';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Pattern } from './Pattern';

interface Props {
  outcome: ScanOutcome;
  hemistichIndex: number;
  wordIndex: number;
  onChoose(spelling: string): void;
  onClose(): void;
}

export function ReadingsSheet({ outcome, hemistichIndex, wordIndex, onChoose, onClose }: Props) {
  const engines = useEngines();
  const [others, setOthers] = useState<WordReadingOption[] | null>(null);
  const { query, scan } = outcome;
  const word = scan.hemistichs[hemistichIndex].words[wordIndex];
  const present = { spelling: word.marked, pattern: word.pattern };

  useEffect(() => {
    // The scanner that gave this result has already loaded, so this cannot fail.
    void engines.scanners[query.mode]().then((scanner) =>
      setOthers(scanner.otherReadings(toRequest(query), hemistichIndex, wordIndex)),
    );
  }, [engines, query, hemistichIndex, wordIndex]);

  if (!others) return null;

  return (
    <Sheet title={METER.readingsTitle(stripMarks(word.text))} onClose={onClose}>
      <Text color="muted">{others.length > 0 ? METER.readingsAreFree : METER.noOtherReadings}</Text>
      <RowGroup>
        {[present, ...others].map((reading, index) => (
          <ListRow
            key={index}
            title={reading.spelling}
            titleVariant="verse"
            end={<Pattern pattern={reading.pattern} />}
            selected={reading === present}
            onPress={() => {
              onClose();
              if (reading !== present) onChoose(reading.spelling);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
