import noop from 'lodash/noop.js';
import { shiftIdIn } from './volume.js';

const SET_ASIDE = /^([\w-]+)\.\w+\.damaged$/;

const markOf = (file) => `${file}.seen`;

function reportOf(file) {
  const [, name] = SET_ASIDE.exec(file);
  const shiftId = shiftIdIn(name);
  return { file, part: shiftId ? 'shift' : name, shiftId };
}

/** Keeps a copy of whatever is found damaged, and reports it until someone has seen the report. */
export function trackDamage(files, fileNames, onFound) {
  const known = new Set(fileNames);
  const isUnseen = (file) => SET_ASIDE.test(file) && !known.has(markOf(file));
  let reports = fileNames.filter(isUnseen).map(reportOf);

  return {
    reports: () => reports,

    /** Tells whether the damage is newly found. */
    async setAside(name, version, content) {
      const file = `${name}.${version}.damaged`;
      if (known.has(file)) return false;
      known.add(file);
      reports = [...reports, reportOf(file)];
      // With no room for the copy, the damage is still reported.
      await files.write(file, content).catch(noop);
      onFound();
      return true;
    },

    async dismiss() {
      for (const { file } of reports) await files.write(markOf(file), '');
      reports = [];
    },
  };
}
