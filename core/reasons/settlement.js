export default {
  notInShift: 'This employee has no part in this shift.',
  metersRunning: 'Enter the closing readings of this employee’s meters first.',
  gapUnexplained: 'Explain the gap of %{qty} L before posting.',
  cashNotCounted: 'Count the %{code} in the drawer. Enter 0 if there is none.',
  wholePieces: 'Enter a whole number.',
  settledMeanwhile: 'Another phone has posted this settlement meanwhile. Look at it first.',
  alreadySettled: 'This employee already has a settlement for this shift. Revise that one.',
  settlementOfAnother: 'This settlement belongs to another employee.',
  countedRecordChanged: 'A record that this settlement counted has changed. Revise the settlement.',
};
