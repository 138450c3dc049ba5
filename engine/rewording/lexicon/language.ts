import { stripMarks } from '../../text/marks';
import type { Morphology } from '../../words/morphology';
import { createSenses, type Sense } from '../syntax/senses';
import { remembering } from '../work';
import { openFluency, profileOf, type Fluency, type Profile } from './fluency';
import { createSynonyms, type Synonyms } from './synonyms';
import { openThesaurus, type Thesaurus } from './thesaurus';

/** All that rewording knows of Arabic. */
export interface Language extends Synonyms, Fluency {
  thesaurus: Thesaurus;
  sensesOf(word: string): Sense[];
  profile(word: string): Profile;
}

/** From the bytes of assets/engine/rewording.bin and of a thesaurus. */
export function createLanguage(
  morphology: Morphology,
  model: Uint8Array,
  sets: Uint8Array,
): Language {
  const thesaurus = openThesaurus(new TextDecoder().decode(sets));
  const fluency = openFluency(model);
  const bareProfile = remembering((bare: string) => profileOf(bare, morphology.read(bare, 0)[0]));
  return {
    ...createSynonyms(morphology, thesaurus),
    thesaurus,
    ...fluency,
    sensesOf: createSenses(morphology, thesaurus, fluency),
    profile: (word) => bareProfile(stripMarks(word)),
  };
}
