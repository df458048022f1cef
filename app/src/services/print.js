import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fontReader } from './printFonts';

const POINTS_PER_MM = 72 / 25.4;
const CANCELLED_ON_IOS = 'ERR_PRINT_INCOMPLETE';

const points = (mm) => Math.round(mm * POINTS_PER_MM);

export const printFonts = fontReader(async (asset) => {
  const { localUri } = await asset.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
});

async function pdfOf({ name, html, widthMm, heightMm }) {
  // Without `textZoom`, Android enlarges the page's text with the phone's font size.
  const page = { html, width: points(widthMm), height: points(heightMm), textZoom: 100 };
  const { base64 } = await printToFileAsync({ ...page, base64: true });
  // The library's own file has a random name, which the share sheet would show.
  const named = new File(Paths.cache, `${name}.pdf`);
  named.write(base64, { encoding: 'base64' });
  return named.uri;
}

/** False if the user is known to have cancelled. Android answers as soon as its dialog opens. */
export async function printDocument(document) {
  const orientation = document.widthMm > document.heightMm ? 'landscape' : 'portrait';
  try {
    await printAsync({ uri: await pdfOf(document), orientation });
    return true;
  } catch (error) {
    if (error.code === CANCELLED_ON_IOS) return false;
    throw error;
  }
}

export async function savePdf(document) {
  await shareAsync(await pdfOf(document), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  return true;
}
