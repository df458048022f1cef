import { withSheet } from '../../components/withSheet';
import { DraftsScreen } from './DraftsScreen';
import { NewSaleScreen } from './NewSaleScreen';
import { ReceiptScreen } from './ReceiptScreen';

export default [
  { name: 'NewSale', component: NewSaleScreen, duty: 'sell' },
  { name: 'Drafts', component: withSheet(DraftsScreen, 'sale.drafts'), duty: 'sell' },
  {
    name: 'Receipt',
    component: withSheet(ReceiptScreen, 'sale.receipt'),
    options: { animation: 'none' },
  },
];
