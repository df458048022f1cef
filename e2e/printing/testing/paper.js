import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { LARGEST_SCALE } from '#core/printing/html.js';
import { launchBrowser, skipWithoutBrowser } from '../../testing/browser.js';

const PIXELS_PER_MM = 96 / 25.4;

export const fonts = ['400Regular', '700Bold'].map((face) => {
  const file = `@expo-google-fonts/ibm-plex-sans-arabic/${face}/IBMPlexSansArabic_${face}.ttf`;
  const base64 = readFileSync(new URL(import.meta.resolve(file)), 'base64');
  return { weight: parseInt(face), url: `data:font/ttf;base64,${base64}` };
});

let browser;
after(() => browser?.close());

/** In the page: where each character of a text is drawn, in pixels. */
function placesOf(text) {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (!walker.nextNode().data.includes(text));
  const start = walker.currentNode.data.indexOf(text);
  return [...text].map((_, i) => {
    const range = new Range();
    range.setStart(walker.currentNode, start + i);
    range.setEnd(walker.currentNode, start + i + 1);
    return range.getBoundingClientRect().toJSON();
  });
}

/** In the page: the texts that are wider than what holds them. */
const spilledTexts = () =>
  [...document.querySelectorAll('body, article, dl, td, th')]
    .filter((box) => box.scrollWidth > box.clientWidth + 1)
    .map((box) => box.innerText);

/** Lays a document out on its paper and makes a PDF of it, as a phone's web view does. */
export async function printOut(page, { html, widthMm, heightMm }) {
  await page.setViewportSize({ width: Math.round(widthMm * PIXELS_PER_MM), height: 600 });
  await page.setContent(html);
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  const sheetHeights = () =>
    page.$$eval('body:not(:has(article)), article', (all) => all.map((one) => one.offsetHeight));
  return {
    pdf,
    pages: pdf.match(/\/Type \/Page\b/g).length,
    text: (await page.innerText('body')).replace(/\p{Bidi_Control}/gu, '').replace(/\s+/g, ' '),
    spilled: await page.evaluate(spilledTexts),

    /** A text's characters as they stand from left to right, if they are on one line. */
    async drawn(text) {
      const places = (await page.evaluate(placesOf, text)).map((place, i) => ({ ...place, i }));
      if (places.some(({ top }) => top !== places[0].top)) return undefined;
      return places
        .sort((a, b) => a.left - b.left)
        .map(({ i }) => text[i])
        .join('');
    },

    /** Whether each page would still hold its content at the size that iOS prints it. */
    async fitsEnlarged() {
      const pixelsIn = (mm) => Math.round((mm * PIXELS_PER_MM) / LARGEST_SCALE);
      await page.setViewportSize({ width: pixelsIn(widthMm), height: 600 });
      return Math.max(...(await sheetHeights())) <= pixelsIn(heightMm);
    },
  };
}

/** A test of printed pages. `work` gets `print(document)` and the browser's `page`. */
export function paperTest(name, work) {
  test(name, { skip: skipWithoutBrowser }, async (t) => {
    browser ??= await launchBrowser();
    const page = await browser.newPage();
    t.after(() => page.close());
    await work((document) => printOut(page, document), page);
  });
}
