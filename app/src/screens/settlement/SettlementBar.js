import { ActionBar } from '../../components';
import { useLocale, usePrinting } from '../../hooks';
import { useSettlementWords } from '../../hooks/settlement/useSettlementWords';

export function SettlementBar({ sheet, count }) {
  const { t, moneyIn } = useLocale();
  const words = useSettlementWords();
  const { printSlip, isPrinting } = usePrinting();
  const { netDifference, expectedCash } = count.figures;
  const isOutOfDate = count.isPosted && count.state === 'needsRevision';

  function action() {
    if (count.isEditing)
      return { actionLabel: t('settlement.post'), busy: count.busy, onPress: count.post };
    if (isOutOfDate && count.maySettle)
      return { actionLabel: t('settlement.revise'), onPress: count.revise };
    if (!count.isPosted) return {};
    return {
      actionLabel: t('settlement.printSlip'),
      busy: isPrinting,
      onPress: () => printSlip(sheet, count.settlement),
    };
  }

  return (
    <ActionBar
      label={count.isCounted ? words.verdict(netDifference) : t('slip.expectedAs.cash')}
      value={count.isCounted ? words.size(netDifference) : moneyIn(expectedCash)}
      note={(!count.isFinal || isOutOfDate) && t('settlement.notFinal')}
      {...action()}
    />
  );
}
