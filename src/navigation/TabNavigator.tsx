import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useRecordingOutcomes } from './useRecordingOutcomes';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { RecordScreen } from '../screens/record/RecordScreen';
import { RunsScreen } from '../screens/runs/RunsScreen';
import { SpotsScreen } from '../screens/spots/SpotsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useRecordingOutcomes();
  return (
    <Tab.Navigator
      initialRouteName="Record"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Runs" component={RunsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Spots" component={SpotsScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
    </Tab.Navigator>
  );
}
