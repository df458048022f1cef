import { withSheet } from '../../components/withSheet';
import { SettlementSalesScreen } from './SettlementSalesScreen';
import { SettlementScreen } from './SettlementScreen';
import { SettlementsScreen } from './SettlementsScreen';

export default [
  { name: 'Settlements', component: SettlementsScreen, duty: 'supervise' },
  { name: 'Settlement', component: withSheet(SettlementScreen, 'settlement.title') },
  { name: 'SettlementSales', component: withSheet(SettlementSalesScreen, 'settlement.sales') },
];
