import { may } from '@fuel-station/core/roles.js';
import { useSelector } from 'react-redux';
import { useLocale } from './useLocale';
import { useMaster } from './useStored';

export const useUser = () => useSelector(({ session }) => session.user);

export const useMay = (duty) => may(useUser(), duty);

/** By their employee's name where they have one, since that is kept in both languages. */
export function useUserName() {
  const user = useUser();
  const employee = useMaster().get('employees', user.employeeId);
  return useLocale().name(employee) || user.name || user.username;
}
