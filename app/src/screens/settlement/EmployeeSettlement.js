import { Screen } from '../../components';
import { useCount } from '../../hooks/settlement/useCount';
import { YearNotice } from '../shift/YearNotice';
import { CashCards } from './CashCards';
import { HistoryCard } from './HistoryCard';
import { MetersCard } from './MetersCard';
import { PostedCard } from './PostedCard';
import { ResultCard } from './ResultCard';
import { SaleTypes } from './SaleTypes';
import { SettlementBar } from './SettlementBar';
import { SettlementNotices } from './SettlementNotices';
import { SlipsCard } from './SlipsCard';

/** It reads downwards as the sum is done: litres, then sales, then the count, then the result. */
export function EmployeeSettlement({ header, sheet, next, onChoose, children, ...subject }) {
  const count = useCount(sheet, subject);
  return (
    <Screen
      // Posting and revising each start again from the top.
      key={String(count.isPosted)}
      {...header}
      panel={
        <>
          <ResultCard count={count} />
          {count.settlement && <HistoryCard settlement={count.settlement} />}
        </>
      }
      bar={<SettlementBar sheet={sheet} count={count} />}
    >
      {children}
      <YearNotice shift={sheet.shift} />
      <SettlementNotices count={count} awaited={subject.awaited} />
      {count.isPosted && <PostedCard sheet={sheet} count={count} next={next} onChoose={onChoose} />}
      <MetersCard count={count} />
      <SaleTypes count={count} />
      {count.isEditing && <SlipsCard count={count} />}
      <CashCards count={count} />
    </Screen>
  );
}
