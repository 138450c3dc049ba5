import amiri from '@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf';
import plex from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import plexBold from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf';

/** The faces that load at launch. Each file is named alone: a package's index holds every weight. */
export const INTERFACE_FONTS = { plex, plexBold, amiri };

function typeStyle(fontFamily: keyof typeof INTERFACE_FONTS, fontSize: number, leading: number) {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * leading) };
}

/** Amiri's marks need a tall line, and Android clips its line-initial آ and لا without padding. */
const verseStyle = (size: number) => ({ ...typeStyle('amiri', size, 2.2), paddingHorizontal: 4 });

export const TYPE = {
  figure: typeStyle('plexBold', 56, 1.4),
  title: typeStyle('plexBold', 26, 1.6),
  heading: typeStyle('plexBold', 18, 1.7),
  strong: typeStyle('plexBold', 16, 1.7),
  body: typeStyle('plex', 15, 1.75),
  label: typeStyle('plexBold', 14, 1.7),
  caption: typeStyle('plex', 13, 1.75),
  verseLarge: verseStyle(44),
  verse: verseStyle(21),
  verseSmall: verseStyle(18),
};

export type TypeVariant = keyof typeof TYPE;
