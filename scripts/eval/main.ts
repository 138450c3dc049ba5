import { runAreas } from '../runAreas';

void runAreas({});
