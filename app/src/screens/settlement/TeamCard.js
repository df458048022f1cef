import { stateOnPhone } from '@fuel-station/core/phone/settle.js';
import { Card, Chips, Row } from '../../components';
import { useLocale, useMaster, useStored } from '../../hooks';
import { useSettlementWords } from '../../hooks/settlement/useSettlementWords';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { STATE_LOOKS } from './looks';

export function TeamCard({ sheet, overview: { team, total }, chosenId, onChoose }) {
  const { t, name, moneyIn, inOneLine } = useLocale();
  const branch = useMaster().get('branches', sheet.shift.branchId);
  const names = useShiftNames();
  const words = useSettlementWords();
  const states = useStored((store) =>
    team.map(({ employeeId, state }) => stateOnPhone(store, sheet, employeeId, state)),
  );
  const options = team.map(({ employeeId }, index) => ({
    value: employeeId,
    label: names.employee(employeeId),
    icon: STATE_LOOKS[states[index]].icon,
  }));
  return (
    <Card title={inOneLine([name(branch), names.point(sheet.shift.pointId)])}>
      <Row
        label={t('settlement.shiftTotal')}
        note={words.hours(sheet.shift)}
        value={moneyIn(total)}
      />
      <Chips
        wrap
        label={t('common.employee')}
        options={options}
        value={chosenId}
        onChange={onChoose}
      />
    </Card>
  );
}
