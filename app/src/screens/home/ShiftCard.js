import { sum } from '@fuel-station/core/money.js';
import { isSold } from '@fuel-station/core/records/sheet.js';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Icon, Inline, Pill, Stack, Text } from '../../components';
import { useLocale, useMaster, useStored } from '../../hooks';

export function ShiftCard({ shift }) {
  const { t, name, dateTime, moneyIn } = useLocale();
  const navigation = useNavigation();
  const point = name(useMaster().get('points', shift.pointId));
  const sold = useStored((store) => store.sheet(shift.id)?.invoices.filter(isSold) ?? []);
  return (
    <Card
      title={point}
      label={t('home.shiftAt', { point })}
      aside={<Pill tone="good" label={t('home.shiftOpen')} />}
      onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
    >
      <Inline>
        <Stack gap="none" grow>
          <Text variant="figure" tone="accent">
            {moneyIn(sum(sold, ({ total }) => total))}
          </Text>
          <Text variant="caption">
            {t('home.shiftSummary', { count: sold.length, since: dateTime(shift.openedAt) })}
          </Text>
        </Stack>
        <Icon name="chevron-forward" />
      </Inline>
    </Card>
  );
}

export function NoShiftCard({ maySell }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Card title={t('home.noShift')}>
      {maySell && (
        <Inline equal>
          <Button
            small
            label={t('home.openShift')}
            onPress={() => navigation.navigate('OpenShift')}
          />
          <Button
            small
            kind="secondary"
            label={t('handOver.title')}
            onPress={() => navigation.navigate('HandOver')}
          />
        </Inline>
      )}
    </Card>
  );
}
