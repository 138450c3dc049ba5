/** A finished draft, written out. */
import { stripMarks } from '../../text/marks';
import type { Change, ShownWord } from '../types';
import type { Draft } from './beam';

export interface WrittenWord extends ShownWord {
  /** The index of the user's word that it stands for, or -1. */
  source: number;
}

export interface Transcript {
  hemistichs: WrittenWord[][];
  changes: Change[];
}

/** After لـ the article loses its alif, and its lām too before another. */
const glue = (particle: string, word: string) =>
  particle + (/لِ?$/.test(particle) ? word.replace(/^ال(?=ل)|^ا(?=ل)/, '') : word);

/** A draft and all that led to it, the earliest first. */
export function historyOf(last: Draft): Draft[] {
  const drafts: Draft[] = [];
  for (let draft: Draft | undefined = last; draft; draft = draft.earlier) drafts.push(draft);
  return drafts.reverse();
}

export function transcribe(last: Draft): Transcript {
  const hemistichs: WrittenWord[][] = [[]];
  const changes: Change[] = [];
  let glued: ShownWord | undefined;
  for (const { step, saying, next } of historyOf(last)) {
    const own = step?.wording.changes ?? [];
    changes.push(...own);
    if (!step || !saying?.text) continue;
    const words = saying.text.split(' ').map((text, at) => ({
      text: glued && !at ? glue(glued.text, text) : text,
      isChanged: (own.length > 0 && at !== step.wording.kept) || (!at && !!glued?.isChanged),
      source: step.source,
    }));
    glued = step.wording.isGlued ? words[0] : undefined;
    if (!glued) hemistichs[hemistichs.length - 1].push(...words);
    if (!next) hemistichs.push([]);
  }
  return { hemistichs: hemistichs.filter((words) => words.length), changes };
}

/** Marks each word that now comes before one that it followed, and names their runs. */
export function markMoved(words: WrittenWord[]): Change[] {
  const runs: string[][] = [];
  let lastMoved = -2;
  words.forEach((word, at) => {
    if (!words.slice(at + 1).some(({ source }) => source >= 0 && source < word.source)) return;
    word.isChanged = true;
    if (lastMoved < at - 1) runs.push([]);
    runs[runs.length - 1].push(stripMarks(word.text));
    lastMoved = at;
  });
  return runs.map((run) => ({ kind: 'moved', from: '', to: run.join(' ') }));
}

export const textOf = (words: ShownWord[]) => words.map(({ text }) => text).join(' ');
