import { moveCash } from '@fuel-station/core/phone/cash.js';
import { employeeIdsOf } from '@fuel-station/core/records/sheet.js';
import { MOVEMENT_KINDS } from '@fuel-station/core/records/shift.js';
import { useState } from 'react';
import { Card, Dropdown, Field, Inline, NumberField, Segmented } from '../../components';
import { useLocale, useMaster, usePhone, useWorkplace } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { useForm } from '../../hooks/useForm';
import { ShiftForm } from './ShiftForm';

export function CashMovementScreen({ title, sheet, shiftId, kind = 'float', employeeId }) {
  const { t, options, currency: signOf } = useLocale();
  const names = useShiftNames();
  const { companyId, currency } = useWorkplace();
  const currencies = useMaster().list('currencies', { companyId });
  const [id] = useState(usePhone().newId);
  const [first, second] = employeeIdsOf(sheet);
  const form = useForm((phone, values) => moveCash(phone, shiftId, values), {
    initial: {
      id,
      kind,
      currencyId: currency.id,
      employeeId: employeeId ?? (second ? undefined : first),
    },
  });

  return (
    <ShiftForm title={title} sheet={sheet} form={form} hint={t(`shift.hints.${form.values.kind}`)}>
      <Segmented
        label={title}
        options={MOVEMENT_KINDS.map((value) => ({ value, label: t(`shift.movements.${value}`) }))}
        {...form.choice('kind')}
      />
      <Card>
        <Dropdown
          label={t('common.employee')}
          options={names.staffOf(sheet)}
          {...form.choice('employeeId')}
        />
        <Inline equal>
          <NumberField label={t('common.amount')} {...form.text('amount')} />
          <Dropdown
            label={t('common.currency')}
            options={options(currencies, signOf)}
            {...form.choice('currencyId')}
          />
        </Inline>
        <Field label={t('common.note')} {...form.text('note')} />
      </Card>
    </ShiftForm>
  );
}
