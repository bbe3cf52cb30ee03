import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { accountTab } from '../features/account/screens.tsx';
import { inboxTab } from '../features/inbox/screens.tsx';
import { sendingTab } from '../features/sending/screens.tsx';
import { topicsTab } from '../features/topics/screens.tsx';
import { TabBar } from './TabBar.tsx';

const BottomTabs = createBottomTabNavigator();

const tabs = { Inbox: inboxTab, Send: sendingTab, Topics: topicsTab, Account: accountTab };

export function Tabs() {
  return (
    <BottomTabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      {Object.entries(tabs).map(([name, tab]) => (
        <BottomTabs.Screen key={name} name={name} component={tab.Screen} />
      ))}
    </BottomTabs.Navigator>
  );
}
