import { nextOpenings, openShift, openShiftAt } from '@fuel-station/core/phone/openShift.js';
import { useNavigation } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { useEffect, useState } from 'react';
import { useDialog, useMaster, usePhone, useSettings, useStored, useWorkplace } from '..';
import { useForm } from '../useForm';

/** A meter stays with someone on the team, whoever is taken off it. */
export const holderOf = ({ employeeId }, team) =>
  team.includes(employeeId) ? employeeId : team[0];

/** Follows the store, so that a closing which arrives from another phone shows at once. */
function useOpenings(pointId) {
  const { store } = usePhone();
  const { showError } = useDialog();
  const [byPoint, setByPoint] = useState({});
  useEffect(() => {
    const keep = (openings) => setByPoint((others) => ({ ...others, [pointId]: openings }));
    const load = () => nextOpenings(store, pointId).then(keep, showError);
    load();
    return store.subscribe(load);
  }, [store, pointId, showError]);
  return byPoint[pointId] ?? [];
}

export function useOpenShiftForm(askedPointId) {
  const navigation = useNavigation();
  const master = useMaster();
  const { user, store } = usePhone();
  const { branchId } = useWorkplace();
  const { defaultPointId } = useSettings();
  const employees = master.list('employees', { branchId });
  // Fixed at the start, so that the form does not move on if another phone opens the point.
  const [points] = useState(() =>
    master.list('points', { branchId }).filter(({ id }) => !openShiftAt(store, id)),
  );
  const point = points.find(({ id }) => id === (askedPointId ?? defaultPointId)) ?? points[0];
  const self = employees.filter(({ id }) => user.role === 'cashier' && id === user.employeeId);

  function open(phone, { pointId, employeeIds, meters }) {
    const held = (entry) => ({ ...entry, employeeId: holderOf(entry, employeeIds) });
    return openShift(phone, { pointId, employeeIds, meters: mapValues(meters, held) });
  }

  const form = useForm(open, {
    initial: { pointId: point?.id, employeeIds: self.map(({ id }) => id), meters: {} },
    onDone: () => navigation.popToTop(),
  });
  const opened = useStored(() => openShiftAt(store, form.values.pointId));
  const openedElsewhere = opened?.deviceCode === store.value('device').code ? undefined : opened;
  return { form, points, employees, openedElsewhere, openings: useOpenings(form.values.pointId) };
}
