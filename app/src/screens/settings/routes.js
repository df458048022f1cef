import { FieldOrderScreen } from './FieldOrderScreen';
import { SettingsScreen } from './SettingsScreen';

export default [
  { name: 'Settings', component: SettingsScreen },
  { name: 'FieldOrder', component: FieldOrderScreen, duty: 'administer' },
];
