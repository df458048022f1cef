import { Asset } from 'expo-asset';
import { fonts } from '../styles/theme';
import { FONT_FILES } from './fonts';

const FACES = [
  [400, FONT_FILES[fonts.regular]],
  [700, FONT_FILES[fonts.bold]],
];

/** Gives the function that reads the bundled font as printed pages take it, and then keeps it. */
export function fontReader(dataUrlOf) {
  const read = async ([weight, file]) => ({ weight, url: await dataUrlOf(Asset.fromModule(file)) });
  let faces;
  return async () => (faces ??= await Promise.all(FACES.map(read)));
}
