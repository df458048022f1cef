import { useEffect, useMemo, useState } from 'react';
import { useWorkplace } from '..';

const TYPING_PAUSE_MS = 300;
const NARROW_THE_SHIFTS = ['pointId', 'from', 'to'];

function changed(chosen, field, value) {
  const next = { ...chosen, [field]: value };
  if (NARROW_THE_SHIFTS.includes(field)) delete next.shiftId;
  return next.from > next.to ? { ...next, from: value, to: value } : next;
}

/** `chosen` is what the user has set. `filters` adds the branch and fiscal year, and the search. */
export function useOperationFilters() {
  const { branchId, fiscalYear } = useWorkplace();
  const { start, end } = fiscalYear;
  const [chosen, setChosen] = useState({});
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const filters = useMemo(
    () => ({ ...chosen, search, branchId, from: chosen.from ?? start, to: chosen.to ?? end }),
    [chosen, search, branchId, start, end],
  );

  return {
    filters,
    chosen,
    typed,
    setTyped,
    isNarrowed: [search, ...Object.values(chosen)].some(Boolean),
    choose: (field, value) => setChosen((last) => changed(last, field, value)),
    clear() {
      setChosen({});
      setTyped('');
      setSearch('');
    },
  };
}
