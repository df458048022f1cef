import { isOpen } from '@fuel-station/core/records/sheet.js';
import { useNavigation } from '@react-navigation/native';
import { Grid, Text, Tile } from '../../components';
import { useLocale } from '../../hooks';

const CASH_ICONS = {
  float: 'wallet-outline',
  drop: 'lock-closed-outline',
  expense: 'cart-outline',
};
const METER_ICONS = {
  TestLitres: 'flask-outline',
  MeterHandover: 'people-outline',
  PriceChange: 'pricetag-outline',
  MeterReplacement: 'construct-outline',
};

/** What can happen during a shift. A plain shift needs none of it, so it stands last. */
export function ShiftEvents({ shift }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const tile = (title, icon, screen, kind) => (
    <Tile
      key={title}
      compact
      title={title}
      icon={icon}
      onPress={() => navigation.navigate(screen, { shiftId: shift.id, kind })}
    />
  );
  return (
    <>
      <Text variant="section">{t('shift.during')}</Text>
      <Grid columns={3} gap="sm">
        {Object.entries(CASH_ICONS).map(([kind, icon]) =>
          tile(t(`shift.movements.${kind}`), icon, 'CashMovement', kind),
        )}
      </Grid>
      {isOpen(shift) && (
        <Grid gap="sm">
          {Object.entries(METER_ICONS).map(([screen, icon]) =>
            tile(t(`shift.events.${screen}`), icon, screen),
          )}
        </Grid>
      )}
    </>
  );
}
