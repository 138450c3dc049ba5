import type { Ending, Form, Meter, Shape, Slot } from './table';

/** One hemistich alone, two that do not rhyme, or two that do and so may have taṣrīʿ. */
export const LAYOUTS = ['line', 'verse', 'rhymed'] as const;
export type Layout = (typeof LAYOUTS)[number];

/** Where in the verse a state lies, as bits of a mask. */
export const IN_SADR = 1;
export const AT_CAESURA = 2;
export const IN_AJUZ = 4;
export const AT_END = 8;

/** A shape at one place of one form. */
export interface Foot {
  /** Its index in `Automaton.feet`. */
  index: number;
  shape: Shape;
  slot: Slot;
  half: number;
  position: number;
  next: Gate;
  /** The state before its first beat; each further beat adds one. */
  firstState: number;
}

/** The point between two feet. The end of the verse is a gate without feet. */
export interface Gate {
  state: number;
  zone: number;
  feet: Foot[];
}

export interface FormGraph {
  meter: Meter;
  form: Form;
  start: Gate;
  /** The start of the ʿajuz after each ʿarūḍ. */
  caesuras: Gate[];
}

export interface Automaton {
  forms: FormGraph[];
  /** Each gate comes after every gate that it leads to. */
  gates: Gate[];
  feet: Foot[];
  stateCount: number;
}

type Way = Pick<Foot, 'shape' | 'slot' | 'next'>;

const waysOf = (slot: Slot, next: Gate): Way[] => slot.map((shape) => ({ shape, slot, next }));
const hasVariation = ({ variations }: Shape, ...ids: string[]) =>
  variations.some(({ id }) => ids.includes(id));

/** The endings of taṣrīʿ, where the ʿarūḍ takes a shape that only the ḍarb may have. */
function tasriEndings({ endings }: Form): Ending[] {
  return endings
    .flatMap(({ arud, darbs }) =>
      darbs.map((darb) => ({ arud: darb.filter((shape) => !arud.includes(shape)), darbs: [darb] })),
    )
    .filter(({ arud }) => arud.length);
}

function formsFor({ forms }: Meter, layout: Layout): Form[] {
  return forms.filter((form) => layout !== 'verse' || !form.isUndivided);
}

export function compileAutomaton(meters: Meter[], layout: Layout): Automaton {
  const automaton: Automaton = { forms: [], gates: [], feet: [], stateCount: 0 };

  function addGate(zone: number, ways: Way[], half: number, position: number): Gate {
    const gate: Gate = { state: automaton.stateCount++, zone, feet: [] };
    for (const { shape, slot, next } of ways) {
      const index = automaton.feet.length;
      const foot = { index, shape, slot, half, position, next, firstState: automaton.stateCount };
      automaton.stateCount += shape.beats.length;
      automaton.feet.push(foot);
      gate.feet.push(foot);
    }
    automaton.gates.push(gate);
    return gate;
  }

  function addHemistich(form: Form, half: number, lastWays: Way[]): Gate {
    const gates: Gate[] = [];
    // Muʿāqaba: after a foot that lost its last still letter, the next keeps its first one.
    function gateAt(position: number, followsKaff: boolean): Gate {
      const key = 2 * position + Number(followsKaff);
      if (gates[key]) return gates[key];
      const slot = form.hashw[position];
      const openings = (!half && !position && form.openings) || [];
      const ways = slot
        ? [...slot, ...openings].map((shape) => ({
            shape,
            slot,
            next: gateAt(position + 1, hasVariation(shape, 'kaff', 'shakl')),
          }))
        : lastWays;
      const allowed = followsKaff
        ? ways.filter(({ shape }) => !hasVariation(shape, 'khabn', 'shakl'))
        : ways;
      const zone = !half ? IN_SADR : position ? IN_AJUZ : AT_CAESURA;
      return (gates[key] = addGate(zone, allowed, half, position));
    }
    return gateAt(0, false);
  }

  function addForm(form: Form): Pick<FormGraph, 'start' | 'caesuras'> {
    const end = addGate(AT_END, [], 0, 0);
    if (layout === 'line') {
      const shapes = form.endings.flatMap(({ arud, darbs }) => [arud, ...darbs]).flat();
      return { start: addHemistich(form, 0, waysOf([...new Set(shapes)], end)), caesuras: [] };
    }
    const endings = layout === 'rhymed' ? [...form.endings, ...tasriEndings(form)] : form.endings;
    const caesuras = endings.map(({ darbs }) =>
      addHemistich(
        form,
        1,
        darbs.flatMap((darb) => waysOf(darb, end)),
      ),
    );
    const aruds = endings.flatMap(({ arud }, index) => waysOf(arud, caesuras[index]));
    return { start: addHemistich(form, 0, aruds), caesuras };
  }

  for (const meter of meters) {
    for (const form of formsFor(meter, layout))
      automaton.forms.push({ meter, form, ...addForm(form) });
  }
  return automaton;
}
