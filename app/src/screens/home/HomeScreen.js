import { Grid, IconButton, Screen, Tile } from '../../components';
import { useLocale, useSync, useUser, useWorkplace } from '../../hooks';
import { useHome } from '../../hooks/home/useHome';
import { useSignOut } from '../../hooks/setup/useSignOut';
import { SyncFigures } from '../sync/SyncFigures';
import { HomeNotices } from './HomeNotices';
import { NoShiftCard, ShiftCard } from './ShiftCard';

export function HomeScreen({ navigation }) {
  const { t, name, years } = useLocale();
  const user = useUser();
  const { branch, fiscalYear } = useWorkplace();
  const { invoicesWaiting, refreshMaster } = useSync();
  const { tiles, openShifts, maySell } = useHome();
  const signOut = useSignOut();
  return (
    <Screen
      title={name(branch)}
      subtitle={t('home.subtitle', { user: user.name ?? user.username, year: years(fiscalYear) })}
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
            <ShiftCard key={shift.id} shift={shift} maySell={maySell} />
          ))}
        </Grid>
      )}
      <SyncFigures label={t('home.invoicesWaiting')} count={invoicesWaiting} />
      <Grid>
        {tiles.map(({ route, icon, badge, disabledReason }) => (
          <Tile
            key={route}
            title={t(`home.tiles.${route}`)}
            icon={icon}
            badge={badge}
            disabledReason={disabledReason}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Grid>
    </Screen>
  );
}
