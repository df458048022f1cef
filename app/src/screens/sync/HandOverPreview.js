import uniq from 'lodash/uniq';
import { Card, Notice, Pill, Row, Text } from '../../components';
import { useLocale, useMaster } from '../../hooks';

const CHANGES = ['added', 'updated', 'known'];

/** What taking a file in would change, from core's `previewHandOver`. */
export function HandOverPreview({ shift, counts, sales, entries }) {
  const { t, name, number, moneyIn, dateTime, reason } = useLocale();
  const master = useMaster();
  const faults = uniq(
    entries.filter(({ problem }) => problem).map(({ problem }) => reason(problem)),
  );
  return (
    <>
      <Card
        title={name(master.get('points', shift.pointId))}
        aside={<Pill tone="accent" label={t(`common.shiftStates.${shift.state}`)} />}
      >
        <Text variant="secondary">{dateTime(shift.openedAt)}</Text>
        {CHANGES.map((change) => (
          <Row key={change} label={t(`handOver.${change}`)} value={number(counts[change])} />
        ))}
      </Card>
      {sales.length > 0 && (
        <Card title={t('handOver.newSales')}>
          {sales.map(({ employeeId, count, total }) => (
            <Row
              key={employeeId}
              strong
              label={name(master.get('employees', employeeId))}
              note={t('handOver.invoices', { count })}
              value={moneyIn(total, master.baseCurrencyOf(shift.branchId))}
            />
          ))}
        </Card>
      )}
      {counts.unproven > 0 && (
        <Notice tone="accent" message={t('handOver.unproven', { count: counts.unproven })} />
      )}
      {counts.differing > 0 && (
        <Notice message={t('handOver.differing', { count: counts.differing })} />
      )}
      {counts.invalid > 0 && (
        <Notice
          tone="bad"
          title={t('handOver.invalid', { count: counts.invalid })}
          message={faults.join('\n')}
        />
      )}
    </>
  );
}
