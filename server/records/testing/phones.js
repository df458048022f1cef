import { ENTITIES } from '#core/records/index.js';
import { entriesOf } from '#core/sync/entries.js';

/** Sends a phone's copy of a shift, record by record, and gives the replies that were not 200. */
export async function push(station, phone, shift, entities = ENTITIES) {
  const replies = [];
  for (const { entity, record } of entriesOf(await phone.store.loadSheet(shift.id))) {
    if (entities.includes(entity))
      replies.push(await station.send(entity, record, phone.user.username));
  }
  return replies.filter((reply) => !reply.startsWith('200'));
}

/** Gives one phone another's copy of a shift, without the server. */
export async function copyShift(from, to, shift) {
  const entries = entriesOf(await from.store.loadSheet(shift.id));
  await to.store.commit((tx) => entries.forEach(({ entity, record }) => tx.put(entity, record)));
}
