import { Grid, IconButton, Screen, Tile } from '../../components';
import { useLocale, useSync, useUserName, useWorkplace } from '../../hooks';
import { useHome } from '../../hooks/home/useHome';
import { useSignOut } from '../../hooks/setup/useSignOut';
import { SyncFigures } from '../sync/SyncFigures';
import { HomeNotices } from './HomeNotices';
import { MainTile } from './MainTile';
import { NoShiftCard, ShiftCard } from './ShiftCard';

export function HomeScreen({ navigation }) {
  const { t, name, years } = useLocale();
  const userName = useUserName();
  const { branch, fiscalYear } = useWorkplace();
  const { invoicesWaiting, refreshMaster } = useSync();
  const { mainTile, tiles, openShifts, maySell } = useHome();
  const signOut = useSignOut();
  return (
    <Screen
      title={name(branch)}
      subtitle={t('home.subtitle', { user: userName, year: years(fiscalYear) })}
      onRefresh={refreshMaster}
      actions={
        <>
          <IconButton
            icon="business-outline"
            label={t('home.switchContext')}
            onPress={() => navigation.navigate('Context')}
          />
          <IconButton icon="log-out-outline" label={t('home.switchUser')} onPress={signOut} />
        </>
      }
    >
      <HomeNotices />
      {openShifts.length === 0 ? (
        <NoShiftCard maySell={maySell} />
      ) : (
        <Grid columns={1} wideColumns={Math.min(openShifts.length, 2)}>
          {openShifts.map((shift) => (
            <ShiftCard key={shift.id} shift={shift} />
          ))}
        </Grid>
      )}
      <SyncFigures label={t('home.invoicesWaiting')} count={invoicesWaiting} />
      <MainTile {...mainTile} />
      <Grid wideColumns={3}>
        {tiles.map((tile) => (
          <Tile key={tile.route} {...tile} />
        ))}
      </Grid>
    </Screen>
  );
}
