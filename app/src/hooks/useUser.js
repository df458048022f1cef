import { may } from '@fuel-station/core/roles.js';
import { useSelector } from 'react-redux';

export const useUser = () => useSelector(({ session }) => session.user);

export const useMay = (duty) => may(useUser(), duty);
