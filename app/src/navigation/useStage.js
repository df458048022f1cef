import { mayEnterBranch } from '@fuel-station/core/roles.js';
import { use, useEffect } from 'react';
import { useSettings, useStored, useUser, useWorkplace } from '../hooks';
import { StationContext } from '../providers/contexts';
import { keepSyncing } from '../store/station';

/** The first screen of the stack, which is as far as the user has come. Sync runs after Setup. */
export function useStage() {
  const station = use(StationContext);
  const user = useUser();
  const { serverUrl } = useSettings();
  const { branch, fiscalYear } = useWorkplace();
  const isSetUp = useStored((store) => Boolean(serverUrl && store.value('device')));
  useEffect(() => (isSetUp ? keepSyncing(station) : undefined), [isSetUp, station]);

  if (!isSetUp) return 'Setup';
  if (!user) return 'SignIn';
  return branch && fiscalYear && mayEnterBranch(user, branch.id) ? 'Home' : 'Context';
}
