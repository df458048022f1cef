// A ticket is what goes on a roll of paper, as finished text that the screen and the printer both
// draw: `{ name, heading, letterhead, title, stamps, sections, qr, signatures, footer }`.

/** Lines are `{ label, value, note, strong }`. One with no value is left out. */
export const section = (lines, title) => ({ title, lines: lines.filter((line) => line?.value) });

export const ticket = ({ letterhead, stamps, sections, signatures = [], ...texts }) => ({
  ...texts,
  letterhead: letterhead.filter(Boolean),
  stamps: stamps.filter(Boolean),
  sections: sections.filter(({ lines }) => lines.length > 0),
  signatures,
});
