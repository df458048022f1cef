/** Text that keeps its own direction inside a line, so that a Latin name cannot reorder Arabic. */
export const isolated = (text) => `\u2068${text}\u2069`;

export function inOneLine(texts) {
  const parts = texts.filter(Boolean);
  return (parts.length > 1 ? parts.map(isolated) : parts).join(' · ');
}
