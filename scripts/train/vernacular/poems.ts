import { createMatcher, type Matcher } from '../../../engine/meter/matcher';
import type { ScanRequest } from '../../../engine/meter/types';
import { stripMarks } from '../../../engine/text/marks';
import { VERNACULAR_MODE } from '../../../engine/vernacular/mode';
import type { Learner } from '../meter/learner';
import { shuffled, type Random } from '../meter/random';
import type { Poem } from './corpus';
import { voteOn } from './vote';
import { teachVowels } from './vowels';
import { createWitnesses } from './witnesses';

const ROUNDS = 2;
const POEMS_PER_BATCH = 200;
/** Text that is sound only at a higher cost probably has a typo. */
const TRUSTED_COST = { line: 10, verse: 13 };
const MARKS_KEPT_SHARE = 0.3;

/** Self-training: each poem votes for its meter, and its lines are learned as they scan in it. */
export function learnPoems(learner: Learner, corpus: Poem[], random: Random): void {
  const meters = new Map<Poem, string | undefined>();
  const areBelieved = createWitnesses();

  function align(matcher: Matcher, request: ScanRequest) {
    const match = matcher.matchSound(request);
    const [path] = match.paths;
    if (!path || path.cost - match.freeCost > TRUSTED_COST[request.ajuz ? 'verse' : 'line'])
      return [];
    learner.learnFeet(match, path);
    return path.arcs.flatMap(({ readings }) => readings);
  }

  function learnPoem(matcher: Matcher, poem: Poem): void {
    const meter = meters.get(poem) ?? voteOn(poem, matcher);
    meters.set(poem, meter);
    if (!meter) return;
    for (const verse of poem) {
      const together = align(matcher, { ...verse, meter });
      for (const sadr of [verse.sadr, verse.ajuz]) {
        const own = together.splice(0, sadr.split(' ').length);
        const readings = own.length ? own : align(matcher, { sadr, meter });
        if (!readings.length || !areBelieved(readings, poem)) continue;
        learner.learnReadings(readings, random() < MARKS_KEPT_SHARE ? (text) => text : stripMarks);
        for (const reading of readings) teachVowels(learner, reading);
      }
    }
  }

  for (let round = 0; round < ROUNDS; round++) {
    const poems = shuffled(corpus, random);
    for (let start = 0; start < poems.length; start += POEMS_PER_BATCH) {
      const matcher = createMatcher(VERNACULAR_MODE, learner.weights());
      for (const poem of poems.slice(start, start + POEMS_PER_BATCH)) learnPoem(matcher, poem);
    }
  }
}
