import { runAreas } from '../runAreas';
import { evalPoems } from './poems';
import { evalWords } from './words';

void runAreas({ poems: evalPoems, words: evalWords });
