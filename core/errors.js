import { REASONS } from './reasons/index.js';

export const reasonFor = (code, params = {}) =>
  (REASONS[code] ?? code).replace(/%\{(\w+)\}/g, (_, name) => params[name] ?? '');

/** A refusal that a person can act on. Its `code` and `params` are what gets translated. */
export class StationError extends Error {
  constructor(code, params = {}, problems = {}) {
    super(reasonFor(code, params));
    this.name = 'StationError';
    this.code = code;
    this.params = params;
    this.problems = problems;
  }
}

export function fail(code, params) {
  throw new StationError(code, params);
}

/** For a promise's `catch`: turns a fault of the device into a refusal that people can act on. */
export const failingAs = (code) => (cause) => {
  throw Object.assign(new StationError(code), { cause });
};

/** Runs one field's check. A refusal is noted under `field`, and the result is then undefined. */
export function checkField(problems, field, check) {
  try {
    return check();
  } catch (error) {
    if (!(error instanceof StationError)) throw error;
    problems[field] ??= { code: error.code, params: error.params };
    return undefined;
  }
}

/** Refuses with the first problem, carrying them all so that each shows at its field. */
export function failOnProblems(problems) {
  const [first] = Object.values(problems);
  if (first) throw new StationError(first.code, first.params, problems);
}

export const failAt = (field, code, params = {}) => failOnProblems({ [field]: { code, params } });
