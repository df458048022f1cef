import { fail } from '@fuel-station/core/errors.js';
import { MAX_BATCH_BYTES } from '@fuel-station/core/sync/batch.js';
import { exportShift, previewHandOver, takeHandOver } from '@fuel-station/core/sync/handOver.js';
import { useState } from 'react';
import { useAction, useDialog, useLocale, useStored, useWorkplace } from '..';
import { succeeded } from '../../services/haptics';
import { pickFile } from '../../services/picker';
import { shareFile } from '../../services/sharing';

/** Shares `shiftId`, or else any of the branch's unsettled shifts, and takes files in. */
export function useHandOver(shiftId) {
  const { t } = useLocale();
  const { alert } = useDialog();
  const { branchId } = useWorkplace();
  const [picked, setPicked] = useState();
  const isOffered = (shift) =>
    shiftId ? shift.id === shiftId : shift.branchId === branchId && shift.state !== 'closed';
  const shifts = useStored((store) => store.shifts().filter(isOffered));

  const sharing = useAction(async (phone, shift) => {
    const { fileName, bytes } = await exportShift(phone, shift.id);
    await shareFile({ fileName, mimeType: 'application/octet-stream', content: bytes });
  });

  const picking = useAction(async (phone) => {
    const file = await pickFile();
    if (!file) return;
    if (file.size > MAX_BATCH_BYTES) fail('batchDamaged');
    const bytes = await file.bytes();
    setPicked({ bytes, preview: await previewHandOver(phone, bytes) });
  });

  const taking = useAction(async (phone) => {
    await takeHandOver(phone, picked.bytes);
    setPicked(undefined);
    succeeded();
    alert({ tone: 'good', title: t('handOver.taken'), message: t('handOver.takenHint') });
  });

  const putAway = () => setPicked(undefined);
  return { shifts, preview: picked?.preview, sharing, picking, taking, putAway };
}
