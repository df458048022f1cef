import { HandOverScreen } from './HandOverScreen';
import { PostingScreen } from './PostingScreen';
import { SyncScreen } from './SyncScreen';

export default [
  { name: 'Sync', component: SyncScreen, duty: 'supervise' },
  { name: 'Posting', component: PostingScreen, duty: 'report' },
  { name: 'HandOver', component: HandOverScreen, duty: 'sell' },
];
