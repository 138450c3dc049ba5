import { type NounKind, QUADRILITERAL_NOUNS, TRILITERAL_NOUNS } from './nounPatterns';
import { toTemplate } from './sounds';
import { QUADRILITERAL_FORMS, TRILITERAL_FORMS, type VerbForm } from './verbForms';

export interface Pattern {
  kind: NounKind | 'verb';
  radicalCount: number;
  /** The stem without ة; for a verb, the active past. */
  template: string;
  /** The active present without its person letter. */
  presentTemplate?: string;
  alwaysTa?: boolean;
  /** What a verb form adds to its root's meaning. */
  sense?: string;
  /** The augmented verb that a participle or verbal noun comes from. */
  verb?: Pattern;
}

function nounPattern(kind: NounKind, wazn: string, radicalCount: number, verb?: Pattern): Pattern {
  const template = toTemplate(wazn, radicalCount);
  const alwaysTa = template.endsWith('aH');
  return { kind, radicalCount, template: template.replace(/aH$/, ''), alwaysTa, verb };
}

function verbFamily({ past, present, nouns, sense }: VerbForm, radicalCount: number): Pattern[] {
  const verb: Pattern = {
    kind: 'verb',
    radicalCount,
    template: toTemplate(past, radicalCount),
    presentTemplate: toTemplate(present, radicalCount).slice(1),
    sense,
  };
  const kinds: NounKind[] = ['activeParticiple', 'passiveParticiple'];
  const derived = (nouns?.split(' ') ?? []).map((wazn, index) =>
    nounPattern(kinds[index] ?? 'verbalNoun', wazn, radicalCount, verb),
  );
  // Verbal nouns go first, so that مُفَاعَلَة is not taken for a feminine participle.
  return [verb, ...derived.slice(2), ...derived.slice(0, 2)];
}

const nounPatterns = (table: typeof TRILITERAL_NOUNS, radicalCount: number) =>
  table.flatMap(([kind, wazns]) =>
    wazns.split(' ').map((wazn) => nounPattern(kind, wazn, radicalCount)),
  );

/** The model names a pattern by its place here, so a change to the tables needs retraining. */
export const PATTERNS: Pattern[] = [
  ...TRILITERAL_FORMS.flatMap((form) => verbFamily(form, 3)),
  ...nounPatterns(TRILITERAL_NOUNS, 3),
  ...QUADRILITERAL_FORMS.flatMap((form) => verbFamily(form, 4)),
  ...nounPatterns(QUADRILITERAL_NOUNS, 4),
];

export const isFormOne = (pattern: Pattern) =>
  pattern.kind === 'verb' && pattern.template.length === 5;
