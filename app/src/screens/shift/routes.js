import { withSheet } from '../../components/withSheet';
import { CashMovementScreen } from './CashMovementScreen';
import { CloseShiftScreen } from './CloseShiftScreen';
import { CorrectReadingScreen } from './CorrectReadingScreen';
import { MeterHandoverScreen } from './MeterHandoverScreen';
import { MeterReplacementScreen } from './MeterReplacementScreen';
import { OpenShiftScreen } from './OpenShiftScreen';
import { PriceChangeScreen } from './PriceChangeScreen';
import { ShiftScreen } from './ShiftScreen';
import { ShiftsScreen } from './ShiftsScreen';
import { TestLitresScreen } from './TestLitresScreen';
import { whileRunning } from './whileRunning';

const supervised = (name, screen, titleKey) => ({
  name,
  component: withSheet(screen, titleKey),
  duty: 'supervise',
});

export default [
  { name: 'Shifts', component: ShiftsScreen },
  { name: 'Shift', component: withSheet(ShiftScreen, 'common.shift') },
  { name: 'OpenShift', component: OpenShiftScreen, duty: 'sell' },
  supervised('CloseShift', whileRunning(CloseShiftScreen), 'shift.closingReadings'),
  supervised('CorrectReading', CorrectReadingScreen, 'shift.correct'),
  supervised('CashMovement', CashMovementScreen, 'shift.events.CashMovement'),
  supervised('TestLitres', whileRunning(TestLitresScreen), 'shift.events.TestLitres'),
  supervised('MeterHandover', whileRunning(MeterHandoverScreen), 'shift.events.MeterHandover'),
  supervised('PriceChange', whileRunning(PriceChangeScreen), 'shift.events.PriceChange'),
  supervised(
    'MeterReplacement',
    whileRunning(MeterReplacementScreen),
    'shift.events.MeterReplacement',
  ),
];
