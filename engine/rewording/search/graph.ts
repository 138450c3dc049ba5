/** Every way to word a text, as paths from one node to another. */
import type { Change } from '../types';

/** What may come after a saying, as bits of a mask. */
export const Next = { moving: 1, still: 2, caesura: 4, rhyme: 8 } as const;
export const ANY_WORD = Next.moving | Next.still;
export const ANY_PAUSE = Next.caesura | Next.rhyme;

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
  changes?: Change[];
  /** How many words it adds to the user's, and how many of those it loses. */
  added?: number;
  lost?: number;
  /** A conjunction, written together with the next word. */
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
