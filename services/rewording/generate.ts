import { textOf } from '../../engine/rewording/search/transcript';
import type { Versified, VersifyProblem, Version } from '../../engine/rewording/types';
import type { Earned } from '../wallet/payFor';
import type { Commission, Generation } from './generation';

export const GENERATION_COST = 1;

/** What came of a commission. Work that failed, or was cancelled and so is null, earns nothing. */
export function settleGeneration(
  outcome: Versified | null,
  commission: Commission,
  id: string,
): Earned<Generation | { cause: VersifyProblem } | null> {
  if (!outcome?.ok) return { result: outcome, charge: 0 };
  const { versions } = outcome;
  const outputVerses = versions[0].hemistichs.map(({ words }) => textOf(words));
  const createdAt = new Date().toISOString();
  return {
    result: { id, ...commission, outputVerses, versions, createdAt },
    charge: GENERATION_COST,
  };
}

export function versesOf({ hemistichs }: Version): { sadr: string; ajuz: string | null }[] {
  return hemistichs.flatMap(({ words, half }, index) =>
    half === 'ajuz'
      ? []
      : { sadr: textOf(words), ajuz: half === 'sadr' ? textOf(hemistichs[index + 1].words) : null },
  );
}

export const plainText = (version: Version) =>
  versesOf(version)
    .map(({ sadr, ajuz }) => (ajuz ? `${sadr} * ${ajuz}` : sadr))
    .join('\n');
