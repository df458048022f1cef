import { HomeScreen } from './HomeScreen';

export default [{ name: 'Home', component: HomeScreen }];
