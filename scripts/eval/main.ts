import { runAreas } from '../runAreas';
import { evalPoems } from './poems';

void runAreas({ poems: evalPoems });
