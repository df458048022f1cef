import { DAY_MS, timestamp } from '@fuel-station/core/time.js';
import { useState } from 'react';
import {
  Button,
  Chips,
  ClosedYearNotice,
  EmptyState,
  Grid,
  Screen,
  SectionTitle,
  Stack,
} from '../../components';
import { useLocale, usePhone, useSync } from '../../hooks';
import { useShiftGroups } from '../../hooks/settlement/useShiftGroups';
import { ShiftCard } from './ShiftCard';

const SHOWN_AT_FIRST = 2;
const PAGE = 10;
// So far back, a shift that is out of sight is still read, and shown if it needs revision.
const WATCHED_MS = 3 * DAY_MS;

function PointShifts({ point }) {
  const { t } = useLocale();
  const { now } = usePhone();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [watchedFrom] = useState(() => timestamp(now() - WATCHED_MS));
  const earlier = t('settlement.list.earlier');
  return (
    <Stack role="group" aria-label={point.name}>
      <SectionTitle title={point.name} />
      {point.shifts.map((shift, index) => {
        const isInSight = index < shown || shift.state !== 'closed';
        const isRead = isInSight || shift.openedAt > watchedFrom;
        return isRead && <ShiftCard key={shift.id} shift={shift} onlyIfOutstanding={!isInSight} />;
      })}
      {point.shifts.length > shown && (
        <Button
          kind="quiet"
          small
          label={earlier}
          accessibilityLabel={`${earlier} ${point.name}`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Stack>
  );
}

export function SettlementsScreen({ navigation }) {
  const { t } = useLocale();
  const { syncNow } = useSync();
  const { branches, branchId, setBranchId, points } = useShiftGroups();
  return (
    <Screen
      title={t('settlement.list.title')}
      subtitle={branches.length === 1 && branches[0].label}
      top={
        branches.length > 1 && (
          <Chips
            label={t('common.branch')}
            options={branches}
            value={branchId}
            onChange={setBranchId}
          />
        )
      }
      onRefresh={syncNow}
    >
      <ClosedYearNotice />
      {points.length === 0 && (
        <EmptyState
          icon="wallet-outline"
          title={t('settlement.list.empty')}
          hint={t('settlement.list.emptyHint')}
          actionLabel={t('shift.meterReadings')}
          onAction={() => navigation.navigate('Shifts')}
        />
      )}
      <Grid columns={1}>
        {points.map((point) => (
          <PointShifts key={point.id} point={point} />
        ))}
      </Grid>
    </Screen>
  );
}
