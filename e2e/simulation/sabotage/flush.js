import * as real from '#core/testing/disk.js';

/** The phone's log is written, and never flushed. */
export const createDisk = (options) => real.createDisk({ ...options, flushes: false });
