import { createBackup } from '@fuel-station/core/backup/create.js';
import { previewRestore, restoreBackup } from '@fuel-station/core/backup/restore.js';
import { pacer } from '@fuel-station/core/pace.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '..';
import { openBackup, openBackupFolder, shareBackup } from '../../services/backupFolder';
import { succeeded } from '../../services/haptics';
import { pickFile } from '../../services/picker';
import { backedUpSettings, restoreSettings } from '../../store/backedUpSettings';

/** One job at a time. `progress` is `{ job, done }` while it runs, and `outcome` names its end. */
export function useBackup() {
  const dispatch = useDispatch();
  const settings = useSelector((state) => state.settings);
  const [progress, setProgress] = useState();
  const [preview, setPreview] = useState();
  const [outcome, setOutcome] = useState();

  const { run, busy } = useAction(async (phone, work) => {
    setOutcome(undefined);
    await work(phone).finally(() => setProgress(undefined));
  });

  function track(job) {
    setPreview(undefined);
    setProgress({ job, done: 0 });
    return pacer((done) => setProgress({ job, done }));
  }

  const optionsFor = async (job) => ({
    folder: await openBackupFolder(),
    settings: backedUpSettings(settings),
    onProgress: track(job),
  });

  async function create(phone) {
    const { fileName } = await createBackup(phone, await optionsFor('creating'));
    setProgress(undefined);
    setOutcome('created');
    await shareBackup(fileName);
  }

  async function check(phone, file) {
    if (file) setPreview(await previewRestore(phone, file, track('checking')));
  }

  async function restore(phone) {
    await restoreBackup(phone, preview, await optionsFor('restoring'));
    setOutcome('restored');
    succeeded();
    await dispatch(restoreSettings(preview.settings));
  }

  return {
    busy,
    progress,
    preview,
    outcome,
    create: () => run(create),
    share: (fileName) => run(() => shareBackup(fileName)),
    pick: () => run(async (phone) => check(phone, await pickFile())),
    open: (fileName) => run(async (phone) => check(phone, await openBackup(fileName))),
    restore: () => run(restore),
    cancel: () => setPreview(undefined),
  };
}
