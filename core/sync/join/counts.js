import mapValues from 'lodash/mapValues.js';
import { plain, sum } from '../../money.js';
import { setCounts } from '../../phone/settle.js';
import { BLANK_FORM, revisionForm } from '../../settlement/count.js';
import { countIn, settlementOf } from '../../settlement/record.js';

function addedUp(posted, dropped) {
  const form = revisionForm(posted);
  const other = countIn(dropped);
  const drawers = mapValues({ ...other.drawers, ...form.drawers }, (_, id) => ({
    amount: plain(sum([form, other], (count) => count.drawers[id]?.amount ?? 0)),
  }));
  const slips = mapValues({ ...other.slips, ...form.slips }, (_, kind) =>
    plain(sum([posted, dropped], ({ types }) => types[kind].counted)),
  );
  return { ...form, drawers, slips };
}

/**
 * The second shift's settlements rest on litres that it no longer has. The money that they counted
 * is real, so it waits in `home` as half-done counts, for the supervisor to check and post.
 */
export function keepCountedMoney(store, tx, { second, home }) {
  if (second.settlements.length === 0) return;
  const forms = second.settlements.map((dropped) => {
    const posted = settlementOf(home, dropped.employeeId);
    const form = posted ? addedUp(posted, dropped) : { ...BLANK_FORM, ...countIn(dropped) };
    return [dropped.employeeId, form];
  });
  setCounts(store, tx, home.shift.id, Object.fromEntries(forms));
}
