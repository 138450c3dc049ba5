import { runAreas } from '../runAreas';
import { evalPoems } from './poems';
import { evalRewording } from './rewording';
import { evalWords } from './words';

void runAreas({ poems: evalPoems, rewording: evalRewording, words: evalWords });
