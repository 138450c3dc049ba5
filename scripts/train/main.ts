import { runAreas } from '../runAreas';
import { trainClassical } from './classical';
import { trainRewording } from './rewording';
import { trainWords } from './words';

// In order: a later area may learn from what an earlier one wrote.
void runAreas({
  classical: trainClassical,
  words: trainWords,
  rewording: trainRewording,
});
