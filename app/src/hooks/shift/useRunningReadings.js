import { inMeterOrder, isRunning } from '@fuel-station/core/shifts/meters.js';
import { useMaster } from '..';

export const useRunningReadings = (sheet) =>
  inMeterOrder(sheet.readings.filter(isRunning), useMaster());
