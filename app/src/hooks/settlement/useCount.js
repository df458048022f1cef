import { postSettlement } from '@fuel-station/core/phone/settle.js';
import {
  BLANK_FORM,
  reviewCount,
  revisionForm,
  withGap,
  withMeterSales,
} from '@fuel-station/core/settlement/count.js';
import { openGaps } from '@fuel-station/core/settlement/figures.js';
import { readingsAsCounted } from '@fuel-station/core/settlement/record.js';
import { isRunning } from '@fuel-station/core/shifts/meters.js';
import { useAction, useDialog, useLocale, useMaster } from '..';
import { succeeded } from '../../services/haptics';
import { useMayChange } from '../shift/useMayChange';
import { useCountForm } from './useCountForm';

const asPosted = (settlement, sheet) => ({
  figures: settlement,
  readings: readingsAsCounted(settlement, sheet),
  gaps: [],
  countedIds: settlement.currencies.map(({ currencyId }) => currencyId),
  isCounted: true,
  isFinal: true,
});

function asTyped(employee, form, context) {
  const { count, figures, isCounted } = reviewCount(employee, form, context);
  const { readings } = employee;
  const gaps = openGaps(employee, figures);
  return {
    figures,
    readings,
    gaps,
    countedIds: Object.keys(count.drawers),
    isCounted,
    isFinal: gaps.length === 0 && !readings.some(isRunning),
  };
}

/** One employee's settlement on the screen: the posted one, or the count that will be posted. */
export function useCount(sheet, { base, member, awaited = [] }) {
  const { employee, employeeId, settlement } = member;
  const { t, typed } = useLocale();
  const { confirm } = useDialog();
  const master = useMaster();
  const maySettle = useMayChange(sheet.shift, 'supervise');
  const { form = BLANK_FORM, setForm, writeError } = useCountForm(sheet, member);
  const isRevising = maySettle && form.baseRevision > 0;
  const isPosted = Boolean(settlement) && !isRevising;

  const { run, busy, problems, clearProblem } = useAction(async (phone) => {
    await postSettlement(phone, sheet.shift.id, employeeId, form);
    succeeded();
  });
  const shown = isPosted ? asPosted(settlement, sheet) : asTyped(employee, form, { master, base });

  function change(field, next) {
    setForm(next);
    const isPart = (name) => name === field || name.startsWith(`${field}.`);
    Object.keys(problems).filter(isPart).forEach(clearProblem);
  }

  const ask = (key) =>
    confirm({
      title: t(`${key}.title`),
      message: t(`${key}.message`),
      confirmLabel: t(`${key}.confirm`),
    });

  async function post() {
    const isEarly = !settlement && awaited.length > 0 && shown.isCounted && shown.isFinal;
    if (!isEarly || (await ask('settlement.postEarly'))) await run();
  }

  return {
    ...member,
    ...shown,
    shiftId: sheet.shift.id,
    base,
    form,
    problems,
    writeError,
    maySettle,
    isPosted,
    isRevising,
    isEditing: maySettle && !isPosted,
    busy,
    post,
    revise: () => setForm(revisionForm(settlement, typed)),
    dropRevision: async () => (await ask('settlement.dropRevision')) && change('reason', undefined),
    sellGaps: () => change('gaps', withMeterSales(form, employee)),
    setGap: (line, gap) => change(`gaps.${line.meterId}`, withGap(form, line, gap)),
    setIn: (part, key, value) =>
      change(`${part}.${key}`, { ...form, [part]: { ...form[part], [key]: value } }),
    set: (field, value) => change(field, { ...form, [field]: value }),
  };
}
