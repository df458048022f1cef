import escape from 'lodash/escape.js';

const FONT_FAMILY = 'Station';

/** WebKit prints a CSS pixel as 0.8 points where others print 0.75, so pages leave it room. */
export const LARGEST_SCALE = 0.8 / 0.75;

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function markupOf(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(markupOf).join('');
  return value === false ? '' : escape(value);
}

/** The one way to make markup. Whatever goes into it is escaped, unless it was made this way. */
export const markup = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(markupOf)));

// iOS prints from a web view that cannot read the app's files, so the font goes in the page.
const fontFace = ({ weight, url }) => markup`
  @font-face {
    font-family: ${FONT_FAMILY}; font-weight: ${weight}; font-display: swap; src: url("${url}");
  }`;

/**
 * What a printer is given: `{ name, html, widthMm, heightMm }`.
 * `fonts` are `{ weight, url }`, and the name is fit to be a file's.
 */
export function documentOf({ name, widthMm, heightMm, style, body }, { locale, fonts }) {
  const fileName = name.replace(/[^\w-]+/g, '-');
  const { text } = markup`<!doctype html>
<html lang="${locale.language}" dir="${locale.direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${fileName}</title>
<style>${fonts.map(fontFace)}
  @page { size: ${widthMm}mm ${heightMm}mm; margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font-family: ${FONT_FAMILY}, sans-serif; overflow-wrap: anywhere;
    -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact;
  }${style}
</style>
</head>
<body>${body}</body>
</html>`;
  return { name: fileName, html: text, widthMm, heightMm };
}
