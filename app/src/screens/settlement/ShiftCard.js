import { stateOnPhone } from '@fuel-station/core/phone/settle.js';
import { isOutstanding } from '@fuel-station/core/settlement/status.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Card,
  Divider,
  Icon,
  Loading,
  Notice,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { useLocale, useStored } from '../../hooks';
import { useListedSheet } from '../../hooks/settlement/useListedSheet';
import { useOverview } from '../../hooks/settlement/useOverview';
import { useSettlementWords } from '../../hooks/settlement/useSettlementWords';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { space } from '../../styles/theme';
import { STATE_LOOKS, toneOf } from './looks';

function MemberRow({ sheet, member }) {
  const { employeeId, settlement, total } = member;
  const navigation = useNavigation();
  const { t, moneyIn, inOneLine } = useLocale();
  const words = useSettlementWords();
  const name = useShiftNames().employee(employeeId);
  const state = useStored((store) => stateOnPhone(store, sheet, employeeId, member.state));
  const stateName = t(`settlement.states.${state}`);
  return (
    <Touchable
      label={inOneLine([name, stateName])}
      onPress={() => navigation.navigate('Settlement', { shiftId: sheet.shift.id, employeeId })}
      style={styles.member}
    >
      <Stack gap="none" grow>
        <Text variant="label">{name}</Text>
        <Text variant="caption">{moneyIn(total)}</Text>
        {settlement && (
          <Text variant="caption" tone={toneOf(settlement.netDifference)}>
            {words.result(settlement.netDifference)}
          </Text>
        )}
      </Stack>
      <Pill label={stateName} {...STATE_LOOKS[state]} />
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

export function ShiftCard({ shift, onlyIfOutstanding }) {
  const { t, litres, moneyIn, reason } = useLocale();
  const words = useSettlementWords();
  const { sheet, error } = useListedSheet(shift.id);
  const { team = [], qty, total, netDifference } = useOverview(sheet) ?? {};
  if (onlyIfOutstanding && !team.some(isOutstanding)) return null;

  const aside = <Text variant="caption">{t(`common.shiftStates.${shift.state}`)}</Text>;
  if (!sheet) {
    return (
      <Card title={words.hours(shift)} aside={aside}>
        {error ? <Notice tone="bad" message={reason(error)} /> : <Loading />}
      </Card>
    );
  }
  return (
    <Card title={words.hours(shift)} aside={aside}>
      {team.map((member) => (
        <MemberRow key={member.employeeId} sheet={sheet} member={member} />
      ))}
      <Divider />
      <Row
        strong
        label={t('settlement.shiftTotal')}
        note={shift.closedAt && litres(qty)}
        value={moneyIn(total)}
      />
      {team.some(({ settlement }) => settlement) && (
        <Row
          label={words.verdict(netDifference)}
          value={words.size(netDifference)}
          tone={toneOf(netDifference)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  member: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
});
