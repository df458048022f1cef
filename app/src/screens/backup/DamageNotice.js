import { Card, Notice, Text } from '../../components';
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
    <>
      {' '}
      <Notice
        tone="bad"
        title={t('storage.damaged', { count: damage.length })}
        message={t('storage.advice')}
        actionLabel={t('storage.dismiss')}
        onAction={dismiss.run}
      />
      <Card title={t('storage.setAside')}>
        <Text variant="secondary">{[...new Set(damage.map(describe))].join('\n')}</Text>
      </Card>
    </>
  );
}
