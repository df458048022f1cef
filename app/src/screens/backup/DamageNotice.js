import { Notice } from '../../components';
import { useAction, useLocale, usePhone, useStored } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

export function DamageNotice() {
  const { t, dateTime } = useLocale();
  const names = useShiftNames();
  const { store } = usePhone();
  const damage = useStored(store.damage);
  const dismiss = useAction(store.dismissDamage);
  if (damage.length === 0) return null;

  function describe({ part, shiftId }) {
    const shift = store.get('shifts', shiftId);
    if (!shift) return t(`storage.parts.${part}`);
    return t('storage.shiftAt', {
      point: names.point(shift.pointId),
      time: dateTime(shift.openedAt),
    });
  }

  return (
    <Notice
      tone="bad"
      title={[t('storage.setAside'), ...new Set(damage.map(describe))].join('\n• ')}
      message={t('storage.advice')}
      actionLabel={t('storage.dismiss')}
      onAction={dismiss.run}
    />
  );
}
