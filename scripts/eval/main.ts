import { runAreas } from '../runAreas';
import { evalClassical } from './classical';
import { evalPoems } from './poems';
import { evalRewording } from './rewording';
import { evalVernacular } from './vernacular';
import { evalWords } from './words';

void runAreas({
  classical: evalClassical,
  vernacular: evalVernacular,
  poems: evalPoems,
  rewording: evalRewording,
  words: evalWords,
});
