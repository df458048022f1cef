import { reasonFor, StationError } from '#core/errors.js';

const STATUS_BY_CODE = {
  invalidRecord: 400,
  badRequest: 400,
  companyRequired: 400,
  datesReversed: 400,
  batchDamaged: 400,
  batchTooNew: 400,
  unauthorized: 401,
  wrongPassword: 401,
  notPermitted: 403,
  branchNotAllowed: 403,
  deviceRevoked: 403,
  notOwnName: 403,
  openingNotPrefilled: 403,
  notFound: 404,
  alreadyReversed: 409,
  alreadySettled: 409,
  awaitingRecord: 409,
  earlierShiftOpen: 409,
  editedElsewhere: 409,
  idTaken: 409,
  invoiceStored: 409,
  numberTaken: 409,
  passesNextClosing: 409,
  pointAlreadyOpen: 409,
  pointOpenedTwice: 409,
  readingsOverlap: 409,
  recordMoved: 409,
  serverRestored: 409,
  requestTooLarge: 413,
  batchTooLarge: 413,
  tooManySignIns: 429,
  serverError: 500,
  demoFails: 503,
};

export const statusOf = (code) => STATUS_BY_CODE[code] ?? 422;

function refusalFor(error) {
  if (error instanceof StationError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return { code: 'invalidRecord', params: { field, detail: message } };
  }
  const { statusCode, message } = error;
  if (statusCode === 413) return { code: 'requestTooLarge' };
  if (statusCode < 500) return { code: 'badRequest', params: { detail: message }, statusCode };
  return { code: 'serverError' };
}

/** Answers any failure as `{ code, reason, params }`. An unexpected one goes only to the log. */
export function sendError(error, request, reply) {
  const { code, params = {}, statusCode = statusOf(code) } = refusalFor(error);
  if (code === 'serverError') request.log.error(error);
  if (code === 'tooManySignIns') reply.header('retry-after', params.minutes * 60);
  return reply
    .code(statusCode)
    .type('application/json')
    .send({ code, reason: reasonFor(code, params), params });
}
