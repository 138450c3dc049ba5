import amiri from '@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf';
import ruqaa from '@expo-google-fonts/aref-ruqaa/400Regular/ArefRuqaa_400Regular.ttf';
import cairo from '@expo-google-fonts/cairo/600SemiBold/Cairo_600SemiBold.ttf';
import plex from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import lateef from '@expo-google-fonts/lateef/400Regular/Lateef_400Regular.ttf';
import naskh from '@expo-google-fonts/noto-naskh-arabic/500Medium/NotoNaskhArabic_500Medium.ttf';
import nastaliq from '@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf';
import rakkas from '@expo-google-fonts/rakkas/400Regular/Rakkas_400Regular.ttf';
import kufi from '@expo-google-fonts/reem-kufi/400Regular/ReemKufi_400Regular.ttf';
import scheherazade from '@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf';
import tajawal from '@expo-google-fonts/tajawal/500Medium/Tajawal_500Medium.ttf';

import type { FaceId } from './lookIds';

interface Face {
  file: number;
  /** The makers' name for it. Every face is under the SIL Open Font License 1.1. */
  family: string;
  /** Scales the face so that it looks as large as Amiri at the same size. */
  opticalSize: number;
  /** How far fully vowelled text reaches above and below the baseline, in ems. */
  rise: number;
  drop: number;
  /** Whether a line may be lengthened with tatweel. Ruqʿa and nastaʿlīq have no flat joins. */
  takesKashida: boolean;
  /** Added to each space, in ems, for faces whose own space lets words run together. */
  wordGap: number;
  /** Sets the words that hold a letter which this face lacks. */
  understudy: FaceId;
}

const NASKH = { wordGap: 0, takesKashida: true, understudy: 'amiri' } as const;
const CURSIVE = { wordGap: 0.1, takesKashida: false, understudy: 'amiri' } as const;
const EVEN = { wordGap: 0.06, takesKashida: true, understudy: 'plex' } as const;

// prettier-ignore
export const FACES: Record<FaceId, Face> = {
  amiri: { ...NASKH, file: amiri, family: 'Amiri', opticalSize: 1, rise: 1.35, drop: 0.78 },
  ruqaa: { ...CURSIVE, file: ruqaa, family: 'Aref Ruqaa', opticalSize: 1.05, rise: 1.72, drop: 0.65 },
  kufi: { ...EVEN, file: kufi, family: 'Reem Kufi', opticalSize: 0.92, rise: 1.45, drop: 0.7, wordGap: 0.18 },
  nastaliq: { ...CURSIVE, file: nastaliq, family: 'Noto Nastaliq Urdu', opticalSize: 0.8, rise: 2.2, drop: 0.85 },
  scheherazade: { ...NASKH, file: scheherazade, family: 'Scheherazade New', opticalSize: 0.95, rise: 1.35, drop: 0.87 },
  rakkas: { ...CURSIVE, file: rakkas, family: 'Rakkas', opticalSize: 1, rise: 1.65, drop: 0.7 },
  naskh: { ...NASKH, file: naskh, family: 'Noto Naskh Arabic', opticalSize: 0.92, rise: 1.2, drop: 0.65 },
  lateef: { ...NASKH, file: lateef, family: 'Lateef', opticalSize: 1.25, rise: 1, drop: 0.6 },
  cairo: { ...EVEN, file: cairo, family: 'Cairo', opticalSize: 0.8, rise: 1.4, drop: 0.75 },
  tajawal: { ...EVEN, file: tajawal, family: 'Tajawal', opticalSize: 0.85, rise: 1.3, drop: 0.8 },
  plex: { ...EVEN, file: plex, family: 'IBM Plex Sans Arabic', opticalSize: 0.86, rise: 1.3, drop: 0.7 },
};
