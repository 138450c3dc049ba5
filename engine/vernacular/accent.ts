import type { LetterChoices, Mode } from '../meter/mode';
import type { Sound } from '../meter/sounds';
import type { ScanRequest } from '../meter/types';
import { NO_VOWEL } from '../meter/words';
import { foldSpelling } from '../text/fold';
import { cleanHemistich } from '../text/hemistich';
import { choice } from './choices';
import { VERNACULAR_MODE } from './mode';
import { PAUSED, SHORTENED, UNCOUNTED } from './sounds';

const NORTHERN_FORMS = 'abudhiyya nassari zuhayri nayil mawwal ataba muanna'.split(' ');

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
/** Words that the reader has not met cost more, however they are read. */
const LIMITS = { soundLimit: 14, recognitionLimit: 12 };

/** The reader learned from Gulf verse. An accent makes some sounds likelier, by so many nats. */
function withAccent(oddsOf: (sound: Sound, endsWord: boolean) => number): Mode {
  const letterChoices: LetterChoices = (place, index, previous) => {
    const { bare, letters } = place.word;
    const choices = VERNACULAR_MODE.letterChoices(place, index, previous).map(({ sound, cost }) =>
      choice(sound, cost - oddsOf(sound, index === bare.length - 1)),
    );
    const mayClip =
      place.opensLine && !index && letters[0].vowel === NO_VOWEL && OPENING_CLUSTER.test(bare);
    return mayClip ? choices.concat(choice(UNCOUNTED, CLUSTER_COST)) : choices;
  };
  return { ...VERNACULAR_MODE, ...LIMITS, letterChoices };
}

export const NORTHERN_MODE = withAccent((sound) => (sound === SHORTENED ? 3 : 0));

/** Dārmī is closest to speech: it clips a last vowel as often as not, and it pauses. */
export const DARMI_MODE = withAccent((sound, endsWord) => {
  if (sound === SHORTENED) return endsWord ? 5 : 2;
  return sound === UNCOUNTED || sound === PAUSED ? 2 : 0;
});
