import { historyOf } from '@fuel-station/core/settlement/record.js';
import { Fragment } from 'react';
import { Card, Divider, Inline, Stack, Text } from '../../components';
import { useLocale } from '../../hooks';
import { useSettlementWords } from '../../hooks/settlement/useSettlementWords';
import { toneOf } from './looks';

export function HistoryCard({ settlement }) {
  const { t, code, dateTime, inOneLine } = useLocale();
  const words = useSettlementWords();
  return (
    <Card title={t('settlement.history')}>
      {historyOf(settlement).map(({ revision, by, at, reason, netDifference }) => (
        <Fragment key={revision}>
          <Divider />
          <Stack gap="none">
            <Inline spread wrap>
              <Text variant="label">
                {revision > 1 ? t('slip.revision', { number: revision - 1 }) : t('slip.postedAt')}
              </Text>
              <Text variant="label" tone={toneOf(netDifference)}>
                {words.result(netDifference)}
              </Text>
            </Inline>
            <Text variant="caption">{inOneLine([code(by), at && dateTime(at)])}</Text>
            {Boolean(reason) && <Text variant="secondary">{reason}</Text>}
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}
