import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {AgendaScreen} from '../screens/Agenda/AgendaScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {MeetingsScreen} from '../screens/Meetings/MeetingsScreen';
import {MessagesScreen} from '../screens/Messages/MessagesScreen';
import {PeopleScreen} from '../screens/People/PeopleScreen';
import {AutomaticNavigation} from './AutomaticNavigation';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function Tabs(): ReactElement {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Agenda" component={AgendaScreen} />
        <Tab.Screen name="People" component={PeopleScreen} />
        <Tab.Screen name="Messages" component={MessagesScreen} />
        <Tab.Screen name="Meetings" component={MeetingsScreen} />
      </Tab.Navigator>
      <AutomaticNavigation />
    </>
  );
}
