import { syncStateOf } from '@fuel-station/core/sync/queue.js';
import { Button, Card, Inline, SyncPill, Text } from '../../components';
import { useLocale, usePrinting, useStored } from '../../hooks';
import { useSettlementWords } from '../../hooks/settlement/useSettlementWords';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { toneOf } from './looks';

export function PostedCard({ sheet, count, next, onChoose }) {
  const { settlement, maySettle, state } = count;
  const { netDifference, shortageOutcome } = settlement;
  const { t } = useLocale();
  const names = useShiftNames();
  const words = useSettlementWords();
  const { saveSlipPdf } = usePrinting();
  const syncState = useStored((store) => syncStateOf(store, 'settlements', settlement));
  // One that needs revision has that as its main action, in the bar.
  const mayGoOn = maySettle && state === 'posted';
  return (
    <Card title={t('settlement.states.posted')} aside={<SyncPill state={syncState} />}>
      <Text variant="title" tone={toneOf(netDifference)}>
        {words.result(netDifference)}
      </Text>
      {shortageOutcome && <Text variant="secondary">{t(`slip.${shortageOutcome}`)}</Text>}
      <Inline equal>
        <Button
          kind="secondary"
          small
          icon="download-outline"
          label={t('print.savePdf')}
          onPress={() => saveSlipPdf(sheet, settlement)}
        />
        {mayGoOn && (
          <Button
            kind="secondary"
            small
            icon="create-outline"
            label={t('settlement.revise')}
            onPress={count.revise}
          />
        )}
      </Inline>
      {mayGoOn && next && (
        <Button
          small
          label={t('settlement.next', { name: names.employee(next.employeeId) })}
          onPress={() => onChoose(next.employeeId)}
        />
      )}
    </Card>
  );
}
