import { may } from '@fuel-station/core/roles.js';
import backup from '../screens/backup/routes';
import home from '../screens/home/routes';
import operations from '../screens/operations/routes';
import reports from '../screens/reports/routes';
import sale from '../screens/sale/routes';
import settings from '../screens/settings/routes';
import settlement from '../screens/settlement/routes';
import shift from '../screens/shift/routes';
import sync from '../screens/sync/routes';

const FLOWS = [home, shift, sale, settlement, operations, reports, sync, settings, backup];

/** The role guard: a screen whose `duty` the user lacks is not in their stack at all. */
export const routesFor = (user) => FLOWS.flat().filter(({ duty }) => !duty || may(user, duty));
