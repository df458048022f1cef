import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Asset } from 'expo-asset';
import { fontUrlOf } from './print';

const FACES = [
  [400, IBMPlexSansArabic_400Regular],
  [700, IBMPlexSansArabic_700Bold],
];

let fonts;

/** The bundled font as printed pages take it. It is read once. */
export async function printFonts() {
  fonts ??= await Promise.all(
    FACES.map(async ([weight, face]) => ({ weight, url: await fontUrlOf(Asset.fromModule(face)) })),
  );
  return fonts;
}
