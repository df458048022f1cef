import { isZero, sum } from '@fuel-station/core/money.js';
import { SALE_TYPES } from '@fuel-station/core/records/fields.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Grid, Icon, Inline, Row, Text } from '../../components';
import { useLocale } from '../../hooks';
import { size, space } from '../../styles/theme';

export function SaleTypes({ count: { shiftId, employeeId, figures } }) {
  const navigation = useNavigation();
  const { t, money, moneyIn } = useLocale();
  const total = sum(SALE_TYPES, (kind) => figures.types[kind].sales);
  return (
    <>
      <Row strong label={t('settlement.sales')} value={moneyIn(total)} />
      <Grid>
        {SALE_TYPES.map((kind) => {
          const { sales, meterSales } = figures.types[kind];
          const name = t(`common.saleTypes.${kind}`);
          return (
            <Card
              key={kind}
              label={`${name} ${money(sales)}`}
              onPress={() => navigation.navigate('SettlementSales', { shiftId, employeeId, kind })}
              style={styles.type}
            >
              <Inline>
                <Text variant="secondary" grow>
                  {name}
                </Text>
                <Icon name="chevron-forward" size={size.iconSmall} />
              </Inline>
              <Text variant="figure" tone={isZero(sales) ? 'neutral' : 'accent'}>
                {money(sales)}
              </Text>
              {!isZero(meterSales) && (
                <Text variant="caption">
                  {t('settlement.byMeter', { amount: money(meterSales) })}
                </Text>
              )}
            </Card>
          );
        })}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  type: { flexGrow: 1, gap: space.none, padding: space.md },
});
