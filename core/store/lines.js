import CRC32 from 'crc-32';

const CHECKSUM_END = '["00000000",'.length;

const opening = (json) => `["${(CRC32.str(json) >>> 0).toString(16).padStart(8, '0')}",`;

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

// The break comes first, so that a line appended after a torn one stands alone.
export const joinLines = (lines) => `\n${lines.join('\n')}`;

export const splitLines = (text) => text.split('\n').filter(Boolean);
