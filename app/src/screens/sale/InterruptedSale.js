import { Button, Card, Notice, Row, Screen } from '../../components';
import { useLocale } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { ShiftSummary } from '../shift/ShiftSummary';

export function InterruptedSale({ form, shift, clear, finishing }) {
  const { t } = useLocale();
  const names = useShiftNames();
  return (
    <Screen
      narrow
      title={t('sale.title')}
      subtitle={names.point(shift.pointId)}
      footer={
        <>
          <Button kind="secondary" label={t('sale.clear')} onPress={clear} />
          <Button
            label={t('sale.interrupted.finish')}
            busy={finishing.busy}
            onPress={finishing.run}
          />
        </>
      }
    >
      <Notice title={t('sale.interrupted.title')} message={t('sale.interrupted.message')} />
      <Card title={t('sale.draftOn', { meter: names.meter(form.meterId) })}>
        <Row strong label={t(`common.${form.enteredAs}`)} value={form.value} />
      </Card>
      <ShiftSummary shift={shift} />
    </Screen>
  );
}
