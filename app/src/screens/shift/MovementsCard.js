import { voidMovement } from '@fuel-station/core/phone/cash.js';
import { useState } from 'react';
import { Card, IconButton, Inline, Row, Stack, SyncPill } from '../../components';
import { ReasonDialog } from '../../components/ReasonDialog';
import { useLocale, useMaster } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

export function MovementsCard({ sheet, mayVoid }) {
  const { t, moneyIn, time, inOneLine } = useLocale();
  const master = useMaster();
  const names = useShiftNames();
  const [voiding, setVoiding] = useState();
  if (sheet.movements.length === 0) return null;

  const kindOf = ({ kind }) => t(`shift.movements.${kind}`);
  const amountOf = ({ amount, currencyId }) =>
    moneyIn(amount, master.get('currencies', currencyId));
  const voidLabel = (one) => t('shift.voidMovement', { kind: kindOf(one), amount: amountOf(one) });
  const noteOf = ({ employeeId, createdAt, note }) =>
    inOneLine([names.employee(employeeId), time(createdAt), note]);

  return (
    <Card title={t('shift.cash')}>
      {sheet.movements.map((movement) => (
        <Inline key={movement.id}>
          <Stack grow>
            <Row label={kindOf(movement)} note={noteOf(movement)} value={amountOf(movement)} />
          </Stack>
          {movement.state === 'voided' && <SyncPill state="voided" />}
          {movement.state === 'saved' && mayVoid && (
            <IconButton
              icon="trash-outline"
              tone="bad"
              label={voidLabel(movement)}
              onPress={() => setVoiding(movement)}
            />
          )}
        </Inline>
      ))}
      {voiding && (
        <ReasonDialog
          title={voidLabel(voiding)}
          confirmLabel={t('sale.voiding.confirm')}
          action={(phone, reason) =>
            voidMovement(phone, voiding.shiftId, { movementId: voiding.id, reason })
          }
          onClose={() => setVoiding(undefined)}
        />
      )}
    </Card>
  );
}
