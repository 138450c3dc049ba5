import { runAreas } from '../runAreas';
import { evalClassical } from './classical';
import { evalPoems } from './poems';
import { evalRewording } from './rewording';
import { evalWords } from './words';

void runAreas({
  classical: evalClassical,
  poems: evalPoems,
  rewording: evalRewording,
  words: evalWords,
});
