import type { Form, Meter, Slot } from '../../meter/table';
import { FIRST, INNER, seldom } from './feet';

type FootId = keyof typeof INNER;
type Feet = Omit<Form, 'id' | 'name'>;

/** Every foot of a hemistich but its last. */
export const hashwOf = (first: FootId, ...rest: FootId[]) => [
  FIRST[first],
  ...rest.map((id) => INNER[id]),
];

export const repeated = (id: FootId, count: number) =>
  hashwOf(id, ...Array<FootId>(count - 1).fill(id));

/** The ʿajuz's last foot names a form. The ṣadr ends alike or, seldom, in `otherArud`. */
export function feet(hashw: Slot[], darb: Slot, otherArud?: Slot): Feet {
  const aruds = otherArud ? [darb, seldom(otherArud)] : [darb];
  return { hashw, endings: aruds.map((arud) => ({ arud, darbs: [darb] })) };
}

/** A meter from its usual form, which bears the meter's own id and name. */
export function meter(
  id: string,
  name: string,
  usual: Feet,
  { forms = [], ...rest }: Partial<Meter> = {},
): Meter {
  return { id, name, forms: [{ id, name, ...usual }, ...forms], ...rest };
}
