import { may } from '@fuel-station/core/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale, useStored, useSync, useUser, useWorkplace } from '..';
import { useOpenShifts } from '../shift/useOpenShifts';

const TILES = [
  { route: 'NewSale', icon: 'add-circle-outline', duty: 'sell' },
  { route: 'Shifts', icon: 'speedometer-outline' },
  { route: 'Operations', icon: 'receipt-outline' },
  { route: 'Settlements', icon: 'wallet-outline', duty: 'supervise' },
  { route: 'Reports', icon: 'bar-chart-outline', duty: 'report' },
  { route: 'Sync', icon: 'sync-outline', duty: 'supervise' },
  { route: 'Posting', icon: 'library-outline', duty: 'readBooks', hideIfDisabled: true },
  { route: 'Settings', icon: 'settings-outline' },
];

export function useHome() {
  const { t, number } = useLocale();
  const navigation = useNavigation();
  const user = useUser();
  const { branchId, readOnly } = useWorkplace();
  const { refused } = useSync();
  const openShifts = useOpenShifts();
  const toSettle = useStored((store) =>
    store.shifts().filter((shift) => shift.state === 'closing' && shift.branchId === branchId),
  );
  const counts = { Settlements: toSettle.length, Sync: refused };

  function whyDisabled({ route, duty }) {
    if (duty && !may(user, duty)) return t(`home.onlyFor.${duty}`);
    return route === 'NewSale' && readOnly ? t('home.yearClosed') : undefined;
  }

  const [mainTile, ...tiles] = TILES.map((tile) => {
    const disabledReason = whyDisabled(tile);
    const count = disabledReason ? 0 : counts[tile.route];
    return {
      ...tile,
      title: t(`home.tiles.${tile.route}`),
      badge: count > 0 ? number(count) : undefined,
      disabledReason,
      onPress: () => navigation.navigate(tile.route),
    };
  }).filter(({ hideIfDisabled, disabledReason }) => !(hideIfDisabled && disabledReason));

  return { mainTile, tiles, openShifts, maySell: may(user, 'sell') && !readOnly };
}
