import ChatScreen from '../screens/ChatScreen.js';
import DinerScreen from '../screens/DinerScreen.js';
import MatesScreen from '../screens/MatesScreen.js';
import NewTableScreen from '../screens/NewTableScreen.js';
import TableScreen from '../screens/TableScreen.js';
import { withContributorGuard } from '../screens/withContributorGuard.js';

const tab = { icon: 'account-group', labelKey: 'common:tabs.mates' };

export default [
  { name: 'Mates', path: 'mates', component: MatesScreen, tab },
  { name: 'NewTable', path: 'tables/new', component: withContributorGuard(NewTableScreen) },
  { name: 'Table', path: 'tables/:id', component: TableScreen },
  { name: 'Chat', path: 'tables/:id/chat', component: ChatScreen },
  { name: 'Diner', path: 'diners/:id', component: DinerScreen },
];
