import { hasUninvoicedLitres } from '@fuel-station/core/settlement/meterSales.js';
import { stretchesOf } from '@fuel-station/core/shifts/meters.js';
import { useNavigation } from '@react-navigation/native';
import { useDialog, useLocale } from '..';

/** Gives the function that asks how a line's gap came about, and does what follows from that. */
export function useGapFixes({ shiftId, employeeId, readings, setGap }) {
  const navigation = useNavigation();
  const { t, litres, number } = useLocale();
  const { choose } = useDialog();

  async function openForReading(screen, { meterId }) {
    const choices = stretchesOf(readings, meterId).map(({ id, opening }) => ({
      value: id,
      kind: 'secondary',
      label: t('settlement.gap.readingFrom', { opening: number(opening) }),
    }));
    const title = t('settlement.gap.whichReading');
    const readingId = choices.length > 1 ? await choose({ title, choices }) : choices[0].value;
    if (readingId) navigation.navigate(screen, { shiftId, employeeId, meterId, readingId });
  }

  const fixes = {
    meterSales: (line) => setGap(line, { outcome: 'meterSales' }),
    correct: (line) => openForReading('CorrectReading', line),
    invoice: (line) => openForReading('NewSale', line),
    review: ({ meterId }) =>
      navigation.navigate('SettlementSales', { shiftId, employeeId, meterId }),
    accepted: (line) => setGap(line, { outcome: 'accepted' }),
  };

  return async (line) => {
    const [side, offered] = hasUninvoicedLitres(line)
      ? ['uninvoiced', ['meterSales', 'correct', 'invoice', 'accepted']]
      : ['overInvoiced', ['correct', 'review', 'accepted']];
    const fix = await choose({
      tone: 'warning',
      title: t('settlement.gap.of', { qty: litres(line.gapQty) }),
      message: t(`settlement.gap.causes.${side}`),
      choices: offered
        .filter((value) => value !== line.gapOutcome)
        .map((value) => ({ value, kind: 'secondary', label: t(`settlement.gap.fixes.${value}`) })),
    });
    if (fix) await fixes[fix](line);
  };
}
