import { useState } from 'react';

import { MORPHOLOGY } from '../../constants/strings/morphology';
import type { WordAnalysis } from '../../engine/words/analyser';
import { Segments } from '../ui/Segments';
import { MeaningCard } from './MeaningCard';
import { StructureCard } from './StructureCard';

export function Analyses({ analyses }: { analyses: WordAnalysis[] }) {
  const [chosen, setChosen] = useState(0);
  return (
    <>
      {analyses.length > 1 && (
        <Segments
          asTabs
          wraps
          label={MORPHOLOGY.tabs}
          options={analyses.map(({ label }, value) => ({ label, value }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <StructureCard analysis={analyses[chosen]} />
      <MeaningCard analysis={analyses[chosen]} />
    </>
  );
}
