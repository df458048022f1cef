/** Text that keeps its own direction inside a line, so that a Latin name cannot reorder Arabic. */
export const isolated = (text) => `\u2068${text}\u2069`;

export const inOneLine = (texts) => texts.filter(Boolean).map(isolated).join(' · ');
