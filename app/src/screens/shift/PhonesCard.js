import { ownSignOff, signOff } from '@fuel-station/core/phone/signOff.js';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Row, Text } from '../../components';
import { useAction, useLocale, useStored } from '../../hooks';

/** The phones that sold in the shift, with this one's sign-off and its way out with no network. */
export function PhonesCard({ sheet, maySell }) {
  const shiftId = sheet.shift.id;
  const navigation = useNavigation();
  const { t, code, moneyIn, number, inOneLine } = useLocale();
  const own = useStored((store) => ownSignOff(store, sheet));
  const { run, busy } = useAction((phone) => signOff(phone, shiftId));
  const totalsOf = ({ count, total }) =>
    inOneLine([t('shift.invoiceCount', { count: number(count) }), moneyIn(total)]);

  return (
    <Card title={t('shift.phones')}>
      {sheet.signOffs.length === 0 && <Text variant="secondary">{t('shift.noPhones')}</Text>}
      {sheet.signOffs.map((part) => (
        <Row
          key={part.id}
          label={inOneLine([part.deviceName, code(part.deviceCode)])}
          note={part.total && totalsOf(part)}
          value={t(`shift.signOffStates.${part.state}`)}
          tone={part.state === 'selling' ? 'warning' : 'good'}
        />
      ))}
      {maySell && own?.state === 'selling' && (
        <Button small label={t('shift.signOff')} busy={busy} onPress={run} />
      )}
      {maySell && (
        <Button
          small
          kind="secondary"
          icon="share-outline"
          label={t('shift.byFile')}
          onPress={() => navigation.navigate('HandOver', { shiftId })}
        />
      )}
    </Card>
  );
}
