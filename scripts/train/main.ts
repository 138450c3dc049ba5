import { runAreas } from '../runAreas';
import { trainClassical } from './classical';
import { trainRewording } from './rewording';
import { trainVernacular } from './vernacular';
import { trainWords } from './words';

// In order: a later area may learn from what an earlier one wrote.
void runAreas({
  classical: trainClassical,
  vernacular: trainVernacular,
  words: trainWords,
  rewording: trainRewording,
});
