import { useNavigation } from '@react-navigation/native';
import union from 'lodash/union';
import { Button, Inline } from '../../components';
import { useDialog, useLocale, useMaster } from '../../hooks';
import { DrawerCard } from './DrawerCard';

export function CashCards({ count }) {
  const { shiftId, employeeId, base, figures, form, isEditing } = count;
  const navigation = useNavigation();
  const { t, options, currency: signOf } = useLocale();
  const { choose } = useDialog();
  const master = useMaster();
  const shownIds = union(
    (isEditing ? count.employee : figures).currencies.map(({ currencyId }) => currencyId),
    isEditing ? Object.keys(form.drawers) : [],
  );
  const others = master
    .list('currencies', { companyId: base.companyId })
    .filter(({ id }) => !shownIds.includes(id));

  async function addCurrency() {
    const choices = options(others, signOf).map((one) => ({ ...one, kind: 'secondary' }));
    const id = await choose({
      icon: 'cash-outline',
      title: t('settlement.cash.addCurrency'),
      choices,
    });
    if (id) count.setIn('drawers', id, {});
  }

  return (
    <>
      {shownIds.map((id) => (
        <DrawerCard key={id} count={count} currency={master.need('currencies', id)} />
      ))}
      {isEditing && (
        <Inline equal>
          <Button
            kind="quiet"
            small
            icon="add"
            label={t('settlement.cash.addMovement')}
            onPress={() =>
              navigation.navigate('CashMovement', { shiftId, employeeId, kind: 'drop' })
            }
          />
          {others.length > 0 && (
            <Button
              kind="quiet"
              small
              icon="add"
              label={t('settlement.cash.addCurrency')}
              onPress={addCurrency}
            />
          )}
        </Inline>
      )}
    </>
  );
}
