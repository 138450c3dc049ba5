import type { Path } from './aligner';
import { createMatcher, type Match } from './matcher';
import type { Mode } from './mode';
import type { Reading } from './reader';
import { reportHemistichs, toPattern } from './report';
import { withShortArud } from './shortArud';
import { isNatural, strainOf } from './strain';
import type { MeterMatch, Scanner, ScanRequest, VerseScan, WordReadingOption } from './types';
import { choosePath, equalPaths, hasTadwir, hasTasri, recognisedHalves } from './verdict';
import { vowelsOf } from './vowels';
import type { Weights } from './weights';
import { markingOf, parseWord } from './words';
import { fullyMarkedLetters } from './writing';

const MAX_OTHER_READINGS = 5;
/** Dearer readings than this are seldom words at all. */
const OFFERED_COST = 6;

function nameOf({ graph: { meter, form } }: Path): MeterMatch {
  return { id: meter.id, name: meter.name, form: form.id, formName: form.name };
}

/** The other of two words that both end their hemistich on a lengthened rhyme. */
function rhymePartner({ arcs }: Path, reading: Reading): Reading | undefined {
  const isLengthened = ({ place, sounds }: Reading) =>
    place.follower === 'rhyme' && sounds[sounds.length - 1].writing.endsWith('v');
  if (!isLengthened(reading)) return undefined;
  return arcs
    .flatMap(({ readings }) => readings)
    .find((other) => other !== reading && isLengthened(other));
}

export function createScanner(mode: Mode, weights: Weights): Scanner {
  const matcher = createMatcher(mode, weights);

  /** A few mistyped marks can hide a verse's meter, which its bare letters then still show. */
  function meterOfLetters({ sadr, ajuz, paths: [typed], freeCost }: Match): string | undefined {
    const isClear = strainOf(typed) <= mode.soundLimit || isNatural(typed, freeCost);
    if (isClear || !markingOf([...sadr, ...ajuz])) return undefined;
    const [first, second] = [sadr, ajuz].map((words) => words.map(({ bare }) => bare).join(' '));
    const sound = matcher.matchSound({ sadr: first, ajuz: second }).paths;
    return sound.length && strainOf(sound[0]) <= mode.soundLimit
      ? choosePath(sound).graph.meter.id
      : undefined;
  }

  function scan(request: ScanRequest): VerseScan {
    const match = matcher.match(request);
    const hidden = request.meter ? undefined : meterOfLetters(match);
    if (hidden) return scan({ ...request, meter: hidden });
    const path = withShortArud(choosePath(match.paths));
    const reports = reportHemistichs(
      match,
      path,
      (reading) => vowelsOf(weights.vowels, reading, rhymePartner(path, reading)),
      mode.unusualCost,
    );
    const recognised = recognisedHalves(match, reports, request.meter ? null : mode);
    const isRecognised = recognised.includes(true);
    return {
      meter: isRecognised ? nameOf(path) : null,
      nearest: nameOf(path),
      alternatives: equalPaths(match.paths, path).map(nameOf),
      hemistichs: reports.map((report, half) => ({ ...report, isRecognised: recognised[half] })),
      hasTasri: isRecognised && match.layout === 'rhymed' && hasTasri(path, reports),
      hasTadwir: isRecognised && hasTadwir(match, path),
      costs: match.paths.map(({ graph, cost }) => ({
        meter: graph.meter.id,
        form: graph.form.id,
        cost: cost - match.paths[0].cost,
      })),
    };
  }

  function otherReadings(
    request: ScanRequest,
    half: number,
    wordIndex: number,
  ): WordReadingOption[] {
    const match = matcher.match(request);
    const word = (half ? match.ajuz : match.sadr)[wordIndex];
    const chosen = choosePath(match.paths)
      .arcs.flatMap(({ readings }) => readings)
      .find(({ place }) => place.word === word);
    if (!chosen) return [];
    const options = new Map<string, WordReadingOption>();
    for (const reading of matcher.read({
      ...chosen.place,
      word: parseWord(word.bare),
      marking: 0,
    })) {
      if (reading.beats === chosen.beats || reading.cost > OFFERED_COST) continue;
      const spelling = fullyMarkedLetters(reading, vowelsOf(weights.vowels, reading)).join('');
      const [forced] = matcher.read({ ...chosen.place, word: parseWord(spelling) });
      if (forced.beats === reading.beats)
        options.set(spelling, { spelling, pattern: toPattern(reading.beats) });
    }
    return [...options.values()].slice(0, MAX_OTHER_READINGS);
  }

  return { mode, weights, scan, otherReadings };
}
