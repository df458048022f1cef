import { isRunning } from '@fuel-station/core/shifts/meters.js';
import { needsFix, queueIdOf } from '@fuel-station/core/sync/queue.js';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { useLocale, useMaster, useStored, useSync } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

const CHANGES_NAMED = 5;

function ChangesNotice({ changes, isRevising }) {
  const { t, code, moneyIn, inOneLine } = useLocale();
  const master = useMaster();
  const names = useShiftNames();

  function subjectOf({ kind, record }) {
    if (kind === 'reading') return names.meter(record.meterId);
    if (record.number) return inOneLine([code(record.number), moneyIn(record.total)]);
    const amount = moneyIn(record.amount, master.get('currencies', record.currencyId));
    return inOneLine([t(`shift.movements.${record.kind}`), amount]);
  }

  const lines = changes
    .slice(0, CHANGES_NAMED)
    .map((change) =>
      t(`settlement.changes.${change.kind}`, { subject: change.record && subjectOf(change) }),
    );
  const more = changes.length - lines.length;
  if (more > 0) lines.push(t('settlement.changes.more', { number: more }));
  return (
    <Notice
      tone={isRevising ? 'accent' : 'bad'}
      title={t(isRevising ? 'settlement.changes.included' : 'settlement.states.needsRevision')}
      message={lines.join('\n')}
    />
  );
}

function AwaitedNotice({ awaited, maySync }) {
  const { t, code } = useLocale();
  const { online, running, syncNow } = useSync();
  const lines = awaited.map(({ deviceName, deviceCode, state, missing }) =>
    t(`settlement.awaited.${state}`, { phone: deviceName, code: code(deviceCode), missing }),
  );
  return (
    <Notice
      title={t('settlement.awaited.title')}
      message={lines.join('\n')}
      actionLabel={t('settlement.awaited.sync')}
      busy={running}
      onAction={maySync && online && syncNow}
    />
  );
}

export function SettlementNotices({ count, awaited }) {
  const { settlement, changes, shiftId, maySettle, writeError } = count;
  const navigation = useNavigation();
  const { t, reason } = useLocale();
  const item = useStored(
    (store) => settlement && store.queueItem(queueIdOf('settlements', settlement.id)),
  );
  return (
    <>
      {writeError && <Notice tone="bad" message={reason(writeError)} />}
      {item && needsFix(item) && (
        <Notice
          tone="bad"
          title={t('common.syncStates.syncError')}
          message={reason(item.lastError)}
          actionLabel={t('settlement.openSync')}
          onAction={maySettle && (() => navigation.navigate('Sync'))}
        />
      )}
      {changes.length > 0 && <ChangesNotice changes={changes} isRevising={count.isRevising} />}
      {count.employee.readings.some(isRunning) && (
        <Notice
          message={t('errors.metersRunning')}
          actionLabel={t('shift.closingReadings')}
          onAction={maySettle && (() => navigation.replace('CloseShift', { shiftId }))}
        />
      )}
      {awaited.length > 0 && <AwaitedNotice awaited={awaited} maySync={maySettle} />}
    </>
  );
}
