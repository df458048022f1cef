export default {
  awaitingRecord: 'Waiting for a record that this one rests on. Sync the shift’s other phones.',
  earlierShiftOpen:
    'Waiting for the earlier shift at this point to close. Sync its phone, or have a supervisor close it.',
  pointOpenedTwice: 'Another phone opened this point for the same litres. Join its shift.',
  editedElsewhere: 'This record was changed on another phone. Choose which copy to keep.',
  recordMoved: 'The server holds this record with another %{field}, which cannot change.',
  idTaken: 'This id belongs to a record of another kind.',
  invoiceStored: 'Invoice %{number} is on the server and cannot change. Reverse it instead.',
  numberTaken: 'Another invoice has the number %{number}.',
  alreadyReversed: 'This sale was already reversed, by invoice %{number}.',
  readingsOverlap:
    'Another reading of this meter, from %{opening}, holds the same litres. Correct one of the two.',
  openingNotPrefilled: 'The last closing was %{last}. Only a supervisor opens at another reading.',
  searchTooBroad: 'More than %{max} customers match. Type more of the name.',
};
