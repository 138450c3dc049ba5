import { NOUN_TYPES } from './nounTypes';

export interface Described {
  word: string;
  root: string;
  /** The part of speech's name, then what else marks the form. */
  terms: string[];
  /** Its prefixes, stem and suffixes with plus signs between. */
  cut: string;
}

/** Short labels that tell a word's analyses apart: each says only as much as it needs to. */
export function tabLabels(analyses: Described[]): string[] {
  const name = ({ terms: [term] }: Described) =>
    term === NOUN_TYPES.place.label ? 'اسم مكان' : term;
  const details: ((analysis: Described) => string)[] = [
    ({ terms }) => terms.slice(1).join(' '),
    ({ word }) => word,
    ({ root }) => root,
    ({ cut }) => cut,
  ];
  return analyses.map((analysis) => {
    const label = [name(analysis)];
    let rivals = analyses.filter((other) => other !== analysis && name(other) === name(analysis));
    for (const detail of details) {
      const alike = rivals.filter((other) => detail(other) === detail(analysis));
      if (alike.length < rivals.length) label.push(detail(analysis));
      rivals = alike;
    }
    return label.filter(Boolean).join(' · ');
  });
}
