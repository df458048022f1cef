import CRC32 from 'crc-32';

const CHECKSUM_END = '["00000000",'.length;

export const checksumOf = (text) => (CRC32.str(text) >>> 0).toString(16).padStart(8, '0');

const opening = (json) => `["${checksumOf(json)}",`;

/** One line of JSON that carries its own checksum: `["crc32",value]`. */
export function encodeLine(value) {
  const json = JSON.stringify(value);
  return `${opening(json)}${json}]`;
}

/** A line's value, or undefined if the line is torn or damaged. */
export function decodeLine(line) {
  const json = line.slice(CHECKSUM_END, -1);
  const isWhole = json !== '' && line.endsWith(']') && line.startsWith(opening(json));
  return isWhole ? JSON.parse(json) : undefined;
}

// A break at each end keeps these lines apart from a torn append before or after them.
export const joinLines = (lines) => `\n${lines.join('\n')}\n`;

export const splitLines = (text) => text.split('\n').filter(Boolean);
