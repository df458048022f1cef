/** Text that keeps its own direction inside a line, so that a Latin name cannot reorder Arabic. */
export const isolated = (text) => `\u2068${text}\u2069`;
