import { mayEnterBranch } from '@fuel-station/core/roles.js';
import { businessDate } from '@fuel-station/core/time.js';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction, useMaster, usePhone, useSettings } from '..';
import { contextChosen } from '../../store/context';
import { saveOwnSettings } from '../../store/settings';

const withId = (rows, id) => rows.find((row) => row.id === id);

/** What the user may choose from, and the nearest thing to `wish` among it. */
function choicesFor({ user, now }, master, wish) {
  const allowed = master.list('branches').filter(({ id }) => mayEnterBranch(user, id));
  const companies = master
    .list('companies')
    .filter(({ id }) => allowed.some(({ companyId }) => companyId === id));
  const company = withId(companies, wish.companyId) ?? withId(companies, allowed[0]?.companyId);
  if (!company) return { companies, branches: [], fiscalYears: [], chosen: {} };

  const companyId = company.id;
  const branches = allowed.filter((branch) => branch.companyId === companyId);
  const branch = withId(branches, wish.branchId) ?? branches[0];
  const fiscalYears = orderBy(master.list('fiscalYears', { companyId }), 'start', 'desc');
  const fiscalYear =
    withId(fiscalYears, wish.fiscalYearId) ??
    master.fiscalYearOn(companyId, businessDate(now(), branch.timeZone)) ??
    fiscalYears[0];

  const chosen = { companyId, branchId: branch.id, fiscalYearId: fiscalYear?.id };
  return { companies, branches, fiscalYears, chosen };
}

function homeOf(user, master) {
  const branchId = master.get('employees', user.employeeId)?.branchId ?? user.allowedBranchIds[0];
  return { branchId, companyId: master.get('branches', branchId)?.companyId };
}

export function useContextChoice() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const phone = usePhone();
  const master = useMaster();
  const [wish, setWish] = useState(useSettings().lastContext);
  const { chosen, ...choices } = choicesFor(phone, master, wish ?? homeOf(phone.user, master));

  const enter = useAction(() => {
    if (navigation.canGoBack()) navigation.popToTop();
    dispatch(contextChosen(chosen));
    return dispatch(saveOwnSettings({ lastContext: chosen }));
  });

  return {
    ...choices,
    chosen,
    choose: (change) => setWish({ ...chosen, ...change }),
    enter: enter.run,
  };
}
