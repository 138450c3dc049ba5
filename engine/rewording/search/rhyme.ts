import { classicalEnding } from '../../rhyme/rawi';
import { stripMarks } from '../../text/marks';

const SOUNDS: Record<string, string> = { أ: 'ء', إ: 'ء', ؤ: 'ء', ئ: 'ء', آ: 'ءَا', ى: 'ا' };

/** A word from its rawī on, and the ridf before that. The ridfs و and ي alternate freely. */
function rhymeTail(word: string): string {
  const [rawi] = classicalEnding(word).rawis;
  const sounds = word
    .replace(/[أإؤئآى]/g, (letter) => SOUNDS[letter])
    .replace('ة', rawi === 'ت' ? 'ت' : 'ه');
  const at = sounds.lastIndexOf(rawi);
  const before = sounds[at - 1];
  return (before === 'ا' ? 'ا' : before === 'و' || before === 'ي' ? 'ي' : '') + sounds.slice(at);
}

/** What two vowelled words have in common when they rhyme. */
export const rhymeOf = (word: string, beats: string) =>
  rhymeTail(word).replace(/ّ/g, '').replace(/ِي$/, 'ِ').replace(/ُوا?$/, 'ُ') + beats.slice(-3);

/** Whether a word may close the line in place of another, whatever marks either bears. */
export const keepsRhyme = (word: string, other: string) =>
  rhymeTail(stripMarks(word)) === rhymeTail(stripMarks(other)) &&
  stripMarks(word).slice(-1) === stripMarks(other).slice(-1);
