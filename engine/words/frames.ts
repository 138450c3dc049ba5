/** Finds the frames that a word's first and last letters could spell. */
import type { Frame } from './grammar/build';
import {
  allowsEnclitics,
  allowsProclitics,
  type Enclitic,
  ENCLITIC_SEQUENCES,
  ENCLITICS,
  hasPronoun,
  type Proclitic,
  PROCLITIC_SEQUENCES,
  PROCLITICS,
} from './grammar/clitics';
import { VERB_INFLECTIONS } from './grammar/conjugation';
import { NOUN_INFLECTIONS, NOUN_LICENCES, NounSlot } from './grammar/declension';
import { type Inflection, UNINFLECTED } from './grammar/inflection';
import { STEM_KINDS } from './grammar/stems';
import { groupBy } from './groupBy';
import { keyOfSounds } from './typedWord';

export const INFLECTIONS = [
  ...VERB_INFLECTIONS,
  ...NOUN_INFLECTIONS,
  ...NOUN_LICENCES,
  UNINFLECTED,
];

/** Whether a word stands alone, has the article or has a pronoun: learned for each lexeme. */
export const ATTACHMENT_COUNT = 3;
function attachmentOf({ proclitics, enclitics }: Frame): number {
  if (hasPronoun(enclitics)) return 2;
  return proclitics.includes('al') ? 1 : 0;
}

/** The three choices that make a frame, each as `context>outcome`. The model prices them. */
export function choicesOf(frame: Frame): string[] {
  const { kind, slot, name } = frame.inflection;
  const particles = frame.proclitics.filter((proclitic) => proclitic !== 'al');
  const governor = particles.filter((particle) => !['question', 'wa', 'fa'].includes(particle));
  const attachment = attachmentOf(frame);
  return [
    `${kind}>${particles}`,
    `${kind} ${slot} ${governor} ${attachment}>${name}`,
    `${kind} ${attachment}>${frame.enclitics}`,
  ];
}

function procliticKeys(proclitics: Proclitic[]): string[] {
  const key = proclitics.map((proclitic) => keyOfSounds(PROCLITICS[proclitic].sounds)).join('');
  const [particle, last] = proclitics.slice(-2);
  if (last !== 'al' || (particle !== 'li' && particle !== 'emphasis')) return [key];
  return [`${key.slice(0, -2)}ل`, key.slice(0, -2)];
}

function endingKeys({ kind, slot, ending, features }: Inflection): string[] {
  const key = keyOfSounds(ending);
  if (ending === 'aN') return ['', 'ا'];
  if (ending === 'uwO') return [key, 'و'];
  if (ending === 'tum') return [key, 'تمو'];
  if (ending === 'unna') return [key, 'ون'];
  if (ending === 'inna') return [key, 'ين'];
  if (kind !== 'noun' || features.state !== 'construct') return [key];
  if (slot === NounSlot.bare) return [key, { u: 'و', a: 'ا' }[ending] ?? 'ي'];
  return slot === NounSlot.ta ? [key, 'ت'] : [key];
}

function encliticKey(enclitics: Enclitic[]): string {
  const keys = enclitics.map((enclitic) => keyOfSounds(ENCLITICS[enclitic].sounds));
  return keys.join(enclitics[0] === 'kum' ? 'و' : '');
}

interface Opening {
  proclitics: Proclitic[];
  personPrefix: string;
}

interface Closing {
  inflections: Inflection[];
  enclitics: Enclitic[];
}

export interface PricedFrame extends Frame {
  attachment: number;
  cost: number;
}

/** People join يا to the next word far more often than the edited corpora do. */
const JOINED_VOCATIVE_DISCOUNT = 2;

export class FrameIndex {
  private readonly openings: Map<string, Opening[]>;
  private readonly closings: Map<string, Closing[]>;
  private readonly frames = new Map<string, (kindIndex: number) => PricedFrame[]>();

  constructor(private readonly priceChoice: (choice: string) => number) {
    const openings = PROCLITIC_SEQUENCES.flatMap((proclitics) => {
      const keys = procliticKeys(proclitics);
      return ['', 'y', 't', 'n', "'"].map((personPrefix) => ({ proclitics, personPrefix, keys }));
    });
    this.openings = groupBy(openings, ({ keys, personPrefix }) =>
      keys.map((key) => key + keyOfSounds(personPrefix)),
    );
    const closings = [...groupBy(INFLECTIONS, endingKeys)].flatMap(([key, inflections]) =>
      ENCLITIC_SEQUENCES.map((enclitics) => ({ inflections, enclitics, key })),
    );
    this.closings = groupBy(closings, ({ key, enclitics }) => [
      (enclitics[0] === 'i' ? key.replace(/[وي]$/, '') : key) + encliticKey(enclitics),
    ]);
  }

  opens(key: string): boolean {
    return this.openings.has(key);
  }

  closes(key: string): boolean {
    return this.closings.has(key);
  }

  price(frame: Frame): PricedFrame {
    const cost = choicesOf(frame).reduce((sum, choice) => sum + this.priceChoice(choice), 0);
    const { proclitics, inflection, enclitics } = frame;
    const discount = proclitics.includes('ya') ? JOINED_VOCATIVE_DISCOUNT : 0;
    return {
      proclitics,
      inflection,
      enclitics,
      attachment: attachmentOf(frame),
      cost: cost - discount,
    };
  }

  /** The frames with these letters before and after a stem, by the stem's kind. */
  between(opening: string, closing: string): (kindIndex: number) => PricedFrame[] {
    const name = `${opening}-${closing}`;
    let framesOf = this.frames.get(name);
    if (!framesOf) {
      const byKind: PricedFrame[][] = [];
      framesOf = (kindIndex) => (byKind[kindIndex] ??= this.combine(opening, closing, kindIndex));
      this.frames.set(name, framesOf);
    }
    return framesOf;
  }

  private combine(opening: string, closing: string, kindIndex: number): PricedFrame[] {
    const frames: PricedFrame[] = [];
    const seen = new Set<string>();
    for (const { inflections, enclitics } of this.closings.get(closing) ?? []) {
      for (const inflection of inflections) {
        if (inflection.kind !== STEM_KINDS[kindIndex]) continue;
        const name = inflection.name + enclitics;
        if (seen.has(name) || !allowsEnclitics(enclitics, inflection)) continue;
        seen.add(name);
        for (const { proclitics, personPrefix } of this.openings.get(opening) ?? []) {
          if (personPrefix === inflection.prefix && allowsProclitics(proclitics, inflection)) {
            frames.push(this.price({ proclitics, inflection, enclitics }));
          }
        }
      }
    }
    return frames;
  }
}
