import { canVoid } from '@fuel-station/core/phone/corrections.js';
import { mayEnterBranch } from '@fuel-station/core/roles.js';
import { applyFix, fixesFor } from '@fuel-station/core/sync/fixes.js';
import { isReleased } from '@fuel-station/core/sync/outbox.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAction, useDialog, useLocale, usePhone, useSettings, useStored } from '..';
import { shiftJoined } from '../../store/saleForms';

// These lose nothing. The others drop a copy, or make someone answer for it, so they ask first.
const ONE_TAP_FIXES = ['resend', 'joinShift'];

/** The screens on which the cause of an item's trouble can be put right. */
function screensFor(store, item, record) {
  const { entity, entityId, shiftId, status, lastError } = item;
  if (lastError?.code === 'earlierShiftOpen') {
    return { earlierShift: ['Shift', { shiftId: lastError.params.shiftId }] };
  }
  // A record that a settlement awaits may be gone for good, and then only a revision frees it.
  const mayBeStuck = entity === 'settlements' && lastError?.code === 'awaitingRecord';
  if (!mayBeStuck && (status !== 'refused' || lastError.code === 'fiscalYearClosed')) return {};
  const sheet = store.sheet(shiftId);
  if (entity === 'invoices') {
    const fixInvoice = ['NewSale', { shiftId, fixInvoiceId: entityId }];
    return {
      ...(canVoid(store, sheet, record) && { fixInvoice }),
      openInvoice: ['Receipt', { shiftId, invoiceId: entityId }],
    };
  }
  if (entity === 'readings') {
    return { correctReading: ['CorrectReading', { shiftId, readingId: entityId }] };
  }
  if (entity === 'settlements') {
    return { openSettlement: ['Settlement', { shiftId, employeeId: record.employeeId }] };
  }
  return { openShift: ['Shift', { shiftId }] };
}

/** A queue item's record and what can be done about it. Another branch's record stays unread. */
export function useQueueItem(item) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { syncMode } = useSettings();
  const phone = usePhone();
  const shift = useStored((store) => store.get('shifts', item.shiftId));
  const isOwn = shift && mayEnterBranch(phone.user, shift.branchId);
  const record = useStored((store) => (isOwn ? store.get(item.entity, item.entityId) : undefined));
  // A fix can take the item and its record away before its card has gone.
  const isQueued = (store) => Boolean(record && store.queueItem(item.id));
  const fixNames = useStored((store) => (isQueued(store) ? fixesFor(phone, item) : []));
  const isHeld = useStored(
    (store) => syncMode === 'endOfShift' && isQueued(store) && !isReleased(store, item),
  );

  const fixing = useAction(async (_phone, name) => {
    const question = { title: t(`syncFix.${name}`), message: t(`syncFix.${name}Hint`) };
    if (ONE_TAP_FIXES.includes(name) || (await confirm(question))) {
      const outcome = await applyFix(phone, item.id, name);
      if (name === 'joinShift') dispatch(shiftJoined({ from: item.shiftId, to: outcome }));
    }
  });

  const fixes = fixNames.map((name) => ({
    label: t(`syncFix.${name}`),
    onPress: () => fixing.run(name),
  }));
  const links = Object.entries(record ? screensFor(phone.store, item, record) : {}).map(
    ([name, route]) => ({
      label: t(`sync.links.${name}`),
      onPress: () => navigation.navigate(...route),
    }),
  );

  return { shift, record, isHeld, fixes, links };
}
