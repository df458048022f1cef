import { isOpen } from '@fuel-station/core/records/sheet.js';
import { may } from '@fuel-station/core/roles.js';
import { useLocale, useStored, useSync, useUser, useWorkplace } from '..';

const TILES = [
  { route: 'NewSale', icon: 'add-circle-outline', duty: 'sell' },
  { route: 'Shifts', icon: 'speedometer-outline', duty: 'sell' },
  { route: 'Operations', icon: 'receipt-outline' },
  { route: 'Settlements', icon: 'wallet-outline', duty: 'supervise' },
  { route: 'Reports', icon: 'bar-chart-outline', duty: 'report' },
  { route: 'Sync', icon: 'sync-outline', duty: 'supervise' },
  { route: 'Settings', icon: 'settings-outline' },
];

/** The branch's shifts that are open or still to be settled, newest first. */
export function useUnsettledShifts() {
  const { branchId } = useWorkplace();
  return useStored((store) =>
    store.shifts().filter((shift) => shift.branchId === branchId && shift.state !== 'closed'),
  );
}

export function useHome() {
  const { t, number } = useLocale();
  const user = useUser();
  const { readOnly } = useWorkplace();
  const { refused } = useSync();
  const unsettled = useUnsettledShifts();
  const shifts = readOnly ? [] : unsettled;
  const openShifts = shifts.filter(isOpen);
  const counts = { Settlements: shifts.length - openShifts.length, Sync: refused };

  function whyDisabled({ route, duty }) {
    if (duty && !may(user, duty)) return t(`home.onlyFor.${duty}`);
    if (route !== 'NewSale') return undefined;
    if (readOnly) return t('home.yearClosed');
    return openShifts.length === 0 ? t('home.openShiftFirst') : undefined;
  }

  const tiles = TILES.map((tile) => {
    const disabledReason = whyDisabled(tile);
    const count = disabledReason ? 0 : counts[tile.route];
    return { ...tile, disabledReason, badge: count > 0 ? number(count) : undefined };
  });
  if (may(user, 'readBooks')) tiles.push({ route: 'Books', icon: 'library-outline' });

  return { tiles, openShifts, maySell: may(user, 'sell') && !readOnly };
}
