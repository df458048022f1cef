import { use } from 'react';
import { useSelector } from 'react-redux';
import { StationContext } from '../providers/contexts';

export function useSync() {
  const { syncNow, refreshMaster } = use(StationContext).engine;
  return { ...useSelector((state) => state.queue), syncNow, refreshMaster };
}
