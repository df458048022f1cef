import { z } from 'zod';
import * as field from '#core/records/fields.js';
import { EVERY_REPORT } from '#core/reports/definitions.js';
import { MAX_PAGE_ROWS, MAX_SHIFTS_LEFT_OUT } from '#core/reports/fold.js';
import { filter, listQuery } from '../records/schemas.js';
import { reportOnServer } from './report.js';

const shiftIds = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(field.uuid).max(MAX_SHIFTS_LEFT_OUT));

const querystring = listQuery.omit({ search: true }).extend({
  companyId: filter(field.code),
  exceptShiftIds: filter(shiftIds).describe('Shifts to leave out, with commas between them'),
  after: filter(z.coerce.number().int().min(0)).describe('The `next` of a detailed report’s page'),
  limit: filter(z.coerce.number().int().min(1).max(MAX_PAGE_ROWS)),
});

export default async function reportRoutes(app) {
  for (const { subject, type } of EVERY_REPORT) {
    const schema = {
      tags: ['reports'],
      summary: `The ${type} report on ${subject}`,
      querystring,
    };
    app.get(`/reports/${subject}/${type}`, { config: { duty: 'report' }, schema }, (request) =>
      reportOnServer(app.db, request.user, { ...request.query, subject, type }),
    );
  }
}
