import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import QRCode from 'qrcode';
import { documentOf, LARGEST_SCALE, markup } from './html.js';
import { linesOf, widthEm } from './textSize.js';

// A print head is narrower than its paper.
const PAPERS = {
  58: { printedMm: 48, fontMm: 2.8 },
  80: { printedMm: 72, fontMm: 3.3 },
};

// In ems of the paper's font.
const LINE = 1.45;
const LARGE = 1.2;
const GAP = 0.5;
const QR = 12;
const SIGNATURE = 3.5;
const MARGIN = 1.5;

const styleFor = ({ printedMm, fontMm }, paperMm) => markup`
  body { width: ${(100 * printedMm) / paperMm}%; max-width: ${printedMm}mm; margin: 0 auto;
    padding-top: ${MARGIN}em; font-size: ${fontMm}mm; line-height: ${LINE}; text-align: center; }
  h1, h2, h3, p, dt, dd { font-size: 1em; white-space: pre-line; }
  h1, .strong, .stamp { font-size: ${LARGE}em; font-weight: 700; }
  h2, .stamp, img, footer { margin-top: ${GAP}em; }
  h1, h2, p, dd { unicode-bidi: plaintext; }
  .stamp { border: 0.12em solid; }
  section { margin-top: ${GAP}em; padding-top: ${GAP}em; border-top: 0.06em dashed;
    text-align: start; }
  dl { display: flex; flex-wrap: wrap; column-gap: ${GAP}em; }
  dt { flex: 1000 1 auto; }
  dd { flex: 1 1 auto; text-align: right; }
  [dir="rtl"] dd { text-align: left; }
  img { width: ${QR}em; height: ${QR}em; vertical-align: top; }
  .signature { margin-top: ${SIGNATURE}em; border-top: 0.06em solid; }`;

const labelOf = ({ label, note }) => (note ? `${label} ${note}` : label);

const lineMarkup = (line) =>
  markup`<dl class="${line.strong && 'strong'}"><dt>${labelOf(line)}</dt><dd>${line.value}</dd></dl>`;

const sectionMarkup = ({ title, lines }) =>
  markup`<section>${title && markup`<h3>${title}</h3>`}${lines.map(lineMarkup)}</section>`;

async function qrMarkup(text) {
  const svg = await QRCode.toString(text, { type: 'svg' });
  return markup`<img alt="" src="data:image/svg+xml,${encodeURIComponent(svg)}">`;
}

const bodyOf = async (ticket) => markup`
  <h1>${ticket.heading}</h1>
  ${ticket.letterhead.map((text) => markup`<p>${text}</p>`)}
  <h2>${ticket.title}</h2>
  ${ticket.stamps.map((text) => markup`<p class="stamp">${text}</p>`)}
  ${ticket.sections.map(sectionMarkup)}
  ${ticket.qr && (await qrMarkup(ticket.qr))}
  ${ticket.signatures.map((text) => markup`<p class="signature">${text}</p>`)}
  ${ticket.footer && markup`<footer>${ticket.footer}</footer>`}`;

function heightEm(ticket, paperEm) {
  const text = (words, size = 1) => linesOf(words, paperEm / size) * size * LINE;
  const widest = (words) => Math.max(...words.split('\n').map(widthEm));
  function line({ value, strong, ...labels }) {
    const [label, size] = [labelOf(labels), strong ? LARGE : 1];
    const heights = [text(label, size), text(value, size)];
    const fitsBeside = (widest(label) + GAP + widest(value)) * size <= paperEm;
    return fitsBeside ? Math.max(...heights) : sum(heights);
  }
  return sum([
    2 * MARGIN,
    sumBy([ticket.heading, ...ticket.stamps], (words) => 2 * GAP + text(words, LARGE)),
    sumBy([...ticket.letterhead, ticket.title, ticket.footer], (words) => text(words)),
    sumBy(ticket.sections, ({ title, lines }) => 2 * GAP + text(title) + sumBy(lines, line)),
    sumBy(ticket.signatures, (words) => SIGNATURE + text(words)),
    ticket.qr ? GAP + QR : 0,
  ]);
}

/** A ticket as one page, `paperMm` wide and as long as it needs. */
export async function ticketDocument(ticket, { paperMm, ...options }) {
  const paper = PAPERS[paperMm];
  const fontMm = paper.fontMm * LARGEST_SCALE;
  const heightMm = Math.ceil(fontMm * heightEm(ticket, paper.printedMm / fontMm));
  const content = {
    name: ticket.name,
    style: styleFor(paper, paperMm),
    body: await bodyOf(ticket),
  };
  return documentOf({ ...content, widthMm: paperMm, heightMm }, options);
}
