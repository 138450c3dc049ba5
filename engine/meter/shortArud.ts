import type { Path } from './aligner';
import type { Reading } from './reader';
import { DOUBLED, MOVING } from './sounds';

/** Whether an unrhymed ṣadr's last vowel is lengthened, which only a pronoun's usually is. */
export function stretchesSadr({ place, sounds }: Reading): boolean {
  if (place.follower !== 'caesura' || !place.after) return false;
  return sounds[sounds.length - 1].writing.endsWith('v') && !/(?:ه|[هكت]م)$/.test(place.word.bare);
}

/** Where the ʿarūḍ may be فعولُ or مفاعيلُ, prosodists write that and leave the vowel short. */
export function withShortArud(path: Path): Path {
  const arud = path.feet[path.graph.form.hashw.length];
  const shape = arud.slot.find(
    ({ beats }) => beats.startsWith('110') && `${beats}0` === arud.shape.beats,
  );
  const last = path.arcs.find(
    ({ readings, breakKind }) => !breakKind && stretchesSadr(readings[0]),
  );
  if (!shape || !last) return path;
  const [{ sounds, beats, ...rest }] = last.readings;
  const short = sounds[sounds.length - 1].isDoubled ? DOUBLED : MOVING;
  const reading = { ...rest, sounds: [...sounds.slice(0, -1), short], beats: beats.slice(0, -1) };
  return {
    ...path,
    arcs: path.arcs.map((arc) =>
      arc === last ? { ...arc, length: arc.length - 1, readings: [reading] } : arc,
    ),
    feet: path.feet.map((foot) => (foot === arud ? { ...foot, shape } : foot)),
  };
}
