import sumBy from 'lodash/sumBy.js';

// A phone must be told a page's size before it lays the page out. So text is measured here, by
// widths that are at least those of the bundled font, and a page may only come out a little long.

const WIDTHS_EM = [
  [/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, 0],
  [/[\s.,:()ijlrtf\u0622-\u0627\u066B\u066C]/g, 0.36],
  [/[mw%MW@\u0633-\u0636]/g, 1],
  [/[\da-z+/\u0600-\u06FF-]/g, 0.62],
  [/[ -~]/g, 0.74],
];
const WIDEST_EM = 1.4;

export function widthEm(text) {
  let rest = text;
  let width = 0;
  for (const [characters, each] of WIDTHS_EM) {
    const others = rest.replace(characters, '');
    width += (rest.length - others.length) * each;
    rest = others;
  }
  return width + rest.length * WIDEST_EM;
}

function linesOfParagraph(paragraph, lineEm) {
  let lines = 1;
  let usedEm = 0;
  for (const word of paragraph.split(' ')) {
    const wordEm = widthEm(word);
    if (usedEm > 0 && usedEm + wordEm > lineEm) [lines, usedEm] = [lines + 1, 0];
    lines += Math.max(0, Math.ceil(wordEm / lineEm) - 1);
    usedEm += wordEm + widthEm(' ');
  }
  return lines;
}

/** How many lines a text takes at most, wrapped to `lineEm`. */
export const linesOf = (text, lineEm) =>
  text ? sumBy(text.split('\n'), (paragraph) => linesOfParagraph(paragraph, lineEm)) : 0;
