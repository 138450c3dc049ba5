import type { LetterChoices } from '../meter/mode';
import type { ScanRequest } from '../meter/types';
import { NO_VOWEL } from '../meter/words';
import { foldSpelling } from '../text/fold';
import { cleanHemistich } from '../text/hemistich';
import { choice } from './choices';
import { vernacularLetterChoices } from './letterChoices';
import { SHORTENED, UNCOUNTED } from './sounds';

/** How much likelier a clipped vowel is than in the Gulf, in nats. */
const CLIPPING_ODDS = 3;

const NORTHERN_FORMS = 'abudhiyya nassari darmi zuhayri nayil mawwal ataba muanna'.split(' ');

/** Model-written, in folded spelling: words that Gulf poets hardly use. */
const IRAQI =
  'اكو ماكو هسه هيج شكد اشكد يمته يمتي وياج عليج بيج جنت جانت اكول اعله علينه وكت الوكت كلبي بكلبي كلبك فركاك فراكك';
const LEVANTINE = 'شو هيك هيدا هيدي هلق متل كتير كتر بدي بدك عا تا منيح لسه';
const EGYPTIAN = 'مش ده دا دي كده ازاي عايز امتي دلوقت مفيش كمان';

const NORTHERN_WORD = new RegExp(
  `[چگ]|(?:^| )و?(?:${[IRAQI, LEVANTINE, EGYPTIAN].join(' ').replace(/ /g, '|')})(?: |$)`,
);

/** Whether a verse is in a form, or has a word, of Iraq, the Levant or Egypt. */
export function isNorthern({ sadr, ajuz = '', meter = '' }: ScanRequest): boolean {
  return (
    NORTHERN_FORMS.includes(meter) ||
    NORTHERN_WORD.test(foldSpelling(cleanHemistich(`${sadr} ${ajuz}`)))
  );
}

/** A line may open on two consonants, of which only the second is counted: شمالك. */
const OPENING_CLUSTER = /^[بتشعلم][^اأإآويى]./;
const CLUSTER_COST = 1;

/** The reader learned nearly all it knows from Gulf verse, which clips far less. */
export const northernLetterChoices: LetterChoices = (place, index, previous) => {
  const choices = vernacularLetterChoices(place, index, previous).map(({ sound, cost }) =>
    choice(sound, sound === SHORTENED ? cost - CLIPPING_ODDS : cost),
  );
  const { bare, letters } = place.word;
  const mayClip =
    place.opensLine && !index && letters[0].vowel === NO_VOWEL && OPENING_CLUSTER.test(bare);
  return mayClip ? choices.concat(choice(UNCOUNTED, CLUSTER_COST)) : choices;
};
