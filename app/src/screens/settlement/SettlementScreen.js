import { awaitedPhones, isOutstanding } from '@fuel-station/core/settlement/status.js';
import { useMemo, useState } from 'react';
import { EmptyState, IconButton, Screen } from '../../components';
import { useLocale, useStored } from '../../hooks';
import { useOverview } from '../../hooks/settlement/useOverview';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { EmployeeSettlement } from './EmployeeSettlement';
import { TeamCard } from './TeamCard';

export function SettlementScreen({ title, sheet, shiftId, employeeId, navigation }) {
  const { t } = useLocale();
  const names = useShiftNames();
  const overview = useOverview(sheet);
  const { team, base } = overview;
  const deviceCode = useStored((store) => store.value('device').code);
  const awaited = useMemo(() => awaitedPhones(sheet, deviceCode), [sheet, deviceCode]);

  const firstId = (team.find(isOutstanding) ?? team.find((one) => one.settlement))?.employeeId;
  const [chosenId, choose] = useState(employeeId ?? firstId);
  const member = team.find((one) => one.employeeId === chosenId) ?? team[0];
  const next = team.find((one) => one !== member && isOutstanding(one));

  const header = {
    title,
    subtitle: names.employee(member?.employeeId),
    actions: (
      <IconButton
        icon="speedometer-outline"
        label={t('settlement.openShift')}
        onPress={() => navigation.navigate('Shift', { shiftId })}
      />
    ),
  };
  const teamCard = (
    <TeamCard sheet={sheet} overview={overview} chosenId={member?.employeeId} onChoose={choose} />
  );

  if (!member || member.state === 'nothingToSettle') {
    return (
      <Screen {...header}>
        {teamCard}
        <EmptyState
          icon="wallet-outline"
          title={t('settlement.states.nothingToSettle')}
          hint={t('settlement.nothingHint')}
        />
      </Screen>
    );
  }
  return (
    <EmployeeSettlement
      key={`${shiftId} ${member.employeeId}`}
      {...{ header, sheet, base, member, awaited, next }}
      onChoose={choose}
    >
      {teamCard}
    </EmployeeSettlement>
  );
}
