import { withSheet } from '../../components/withSheet';
import { OperationsScreen } from './OperationsScreen';
import { ReadingScreen } from './ReadingScreen';

export default [
  { name: 'Operations', component: OperationsScreen },
  { name: 'Reading', component: withSheet(ReadingScreen, 'common.entities.readings') },
];
