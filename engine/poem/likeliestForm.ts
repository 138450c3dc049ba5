import type { FormCost, VerseScan } from '../meter/types';

/** In nats. No line counts against a form for more, so a few mangled ones cannot sway the rest. */
const MOST_COST_OF_A_LINE = 8;
/** Where two meters share a rhythm, the scanner names the one that prosodists give it to. */
const NAMED_FORM_COST = -0.01;

function costsOf({ nearest: { id, form }, costs }: VerseScan): FormCost[] {
  const others = costs.filter((other) => other.meter !== id || other.form !== form);
  return [{ meter: id, form, cost: NAMED_FORM_COST }, ...others];
}

/** The form that costs least over all the lines, each of which was scanned alone. */
export function likeliestForm(scans: readonly VerseScan[]): Omit<FormCost, 'cost'> {
  const totals = new Map<string, FormCost>();
  for (const { meter, form, cost } of scans.flatMap(costsOf)) {
    const total = totals.get(`${meter} ${form}`) ?? { meter, form, cost: 0 };
    total.cost += Math.min(0, cost - MOST_COST_OF_A_LINE);
    totals.set(`${meter} ${form}`, total);
  }
  const [{ meter, form }] = [...totals.values()].sort((a, b) => a.cost - b.cost);
  return { meter, form };
}
