/** Every way to word a text, as paths from one node to another. */
import { stripMarks } from '../../text/marks';
import type { Change } from '../types';

/** What may come after a saying, as bits of a mask. */
export const Next = { moving: 1, still: 2, caesura: 4, rhyme: 8 } as const;
export const ANY_WORD = Next.moving | Next.still;
export const ANY_PAUSE = Next.caesura | Next.rhyme;

/** The bit of `Wording.stamp` that all asides share. */
export const ANY_ASIDE = 1;

/** One way to sound a term. */
export interface Saying {
  text: string;
  /** `1` for a moving letter and `0` for a still one. */
  beats: string;
  next: number;
  cost: number;
  /** Alike for two sayings that rhyme. */
  rhyme?: string;
  /** It may run across the caesura, as a whole hemistich or the word of a tadwīr does. */
  mayStraddle?: boolean;
}

/** A word or a set phrase, by the ways in which it can sound. */
export type Term = (opensLine: boolean) => Saying[];

/** One way to say a part of the text. Without a term it says nothing. */
export interface Wording {
  term?: Term;
  /** What it costs in meaning. */
  cost: number;
  /** Added where it says nothing, unless a hemistich ends there. */
  midlineCost?: number;
  changes?: Change[];
  /** How much of the allowance for added words it uses, and how many of the user's stems it loses. */
  added?: number;
  lost?: number;
  /** Among its words, the one that is still the user's own. */
  kept?: number;
  /** Bits that it shares with the wordings that should not be used in the same poem. */
  stamp?: number;
  /** How much better, in nats, a line has to read for it. */
  doubt?: number;
  /** A particle, written together with the next word. */
  isGlued?: boolean;
}

export interface Step {
  wording: Wording;
  to: Node;
  /** The index of the user's word that it stands for, or -1. */
  source: number;
  /** The cost of ending a hemistich after it. */
  pauseCost: number;
}

export interface Node {
  /** How many of the user's words lie behind it. */
  progress: number;
  steps: Step[];
}

export const nodeAt = (progress: number): Node => ({ progress, steps: [] });

export function link(from: Node, to: Node, wordings: Wording[], source = -1, pauseCost = 0): void {
  for (const wording of wordings) from.steps.push({ wording, to, source, pauseCost });
}

/** The nodes that `start` leads to, by progress, and each after all that lead to it. */
export function inOrder(start: Node): Node[] {
  const seen = new Set<Node>();
  const finished: Node[] = [];
  (function visit(node: Node) {
    seen.add(node);
    for (const { to } of node.steps) if (!seen.has(to)) visit(to);
    finished.push(node);
  })(start);
  return finished
    .map((node, index) => ({ node, index }))
    .sort((a, b) => a.node.progress - b.node.progress || b.index - a.index)
    .map(({ node }) => node);
}

export const openingOf = ({ beats }: Saying) => (beats[0] === '0' ? Next.still : Next.moving);

/** A term that works its sayings out when they are first needed. */
export function lazyTerm(say: Term): Term {
  const known: Saying[][] = [];
  return (opensLine) => (known[Number(opensLine)] ??= say(opensLine));
}

/** One-letter particles, each a moving letter. */
export function gluedTerm(text: string): Term {
  const sayings = [{ text, beats: '1'.repeat(stripMarks(text).length), next: ANY_WORD, cost: 0 }];
  return () => sayings;
}

/** Several terms said one after another within a hemistich. */
export function joinTerms([first, ...rest]: Term[]): Term {
  if (!rest.length) return first;
  const second = joinTerms(rest);
  return lazyTerm((opensLine) =>
    first(opensLine).flatMap((head) =>
      second(false)
        .filter((tail) => head.next & openingOf(tail))
        .map((tail) => ({
          ...tail,
          text: `${head.text} ${tail.text}`,
          beats: head.beats + tail.beats,
          cost: head.cost + tail.cost,
        })),
    ),
  );
}
