/** The clauses in which the next word may start a phrase. */
import { closingCost, doerOf, endingCost, hasCopula, isBlank, openClause } from './state';
import type { Clause, Joint, Move, State } from './state';
import { isSaying } from './wordClasses';

export interface Host {
  clause: Clause;
  cost: number;
  /** The clause that a new one is joined to, whose subject it tends to keep. */
  sibling?: Clause;
  /** Reached by closing a clause inside it, which an adjunct seldom does. */
  isOuter?: boolean;
}

const CROSSING_A_COMMA = 2.5;
const UNMARKED_SENTENCE = 5;
const UNMARKED_QUOTATION = 2;

/** Adds to each move the cost of reaching its clause. */
export function fromHost(moves: Move[], { cost, isOuter }: Host): Move[] {
  for (const move of moves) move.cost += cost + (isOuter && move.role === 'adjunct' ? 1.5 : 0);
  return moves;
}

export function hostsOf(state: State, joint: Joint, index: number): Host[] {
  const { clause } = state;
  const isJoined = joint === 'wa' || joint === 'fa';
  if (isBlank(clause))
    return [{ clause, cost: isJoined && state.role === 'lead' && index ? 5 : 0 }];

  const isQuoted = !!clause.verb && isSaying(clause.verb.reading.lemma);
  const isMarked = joint !== 'none' || state.role === 'calling';
  const hosts: Host[] = [];
  let cost = joint === 'comma' ? CROSSING_A_COMMA : 0;
  let outermost = clause;
  for (let open: Clause | undefined = clause; open; open = open.outer) {
    outermost = open;
    if (joint === 'stop') continue;
    // A clause that waits for its main part takes it after a comma, or after the ف of an answer.
    const isWaiting = !open.verb && !open.hasPredicate && (open !== clause || open.standsAlone);
    if (!isJoined || (joint === 'fa' && isWaiting))
      hosts.push({
        clause: open,
        isOuter: open !== clause && !isBlank(open),
        cost: cost - (isWaiting && joint === 'comma' ? CROSSING_A_COMMA : 0),
      });
    cost += closingCost(open);
    if (isJoined && open.outer) {
      const next = {
        ...openClause(index, open.link, open.outer, open.antecedent),
        mood: open.mood,
      };
      hosts.push({ clause: next, cost: cost + (joint === 'fa' ? 1.5 : -0.3), sibling: open });
    }
    // كان is not said again before a second subject: كان الجو جميلًا والماءُ دافئًا.
    if (joint === 'wa' && hasCopula(open) && open.hasPredicate && open === clause)
      hosts.push({
        clause: { ...openClause(index, 'complement', open.outer), verb: open.verb },
        cost,
      });
    cost += 0.3;
  }
  hosts.push({
    clause: openClause(
      index,
      'main',
      undefined,
      joint !== 'stop' && (outermost.verb || outermost.topic?.isPerson)
        ? doerOf(outermost)
        : undefined,
    ),
    cost: endingCost(clause) + (isMarked ? 0 : isQuoted ? UNMARKED_QUOTATION : UNMARKED_SENTENCE),
    sibling: joint === 'stop' && outermost.verb?.agreement[0] !== '2' ? undefined : outermost,
  });
  return hosts;
}
