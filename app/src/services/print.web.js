import noop from 'lodash/noop';
import { fontReader } from './printFonts';

export const printFonts = fontReader(async (asset) => {
  const font = await (await fetch(asset.uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(font);
  });
});

// Now, since the network may be gone by the first print. That print tries again if this fails.
printFonts().catch(noop);

let frame;

/** Prints from a frame of its own, which stays until the next so that the dialog can read it. */
export async function printDocument({ name, html }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await Promise.all([...frame.contentDocument.fonts].map((font) => font.load()));

  // Browsers name a PDF after the outer page.
  const { title } = document;
  document.title = name;
  try {
    frame.contentWindow.print();
  } finally {
    document.title = title;
  }
  return true;
}

/** A browser makes PDFs in its print dialog. */
export const savePdf = printDocument;
