import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BrowseTabScreen } from '../screens/browse/BrowseTabScreen';
import { HomeTabScreen } from '../screens/home/HomeTabScreen';
import { PracticeTabScreen } from '../screens/practice/PracticeTabScreen';
import { ProgressTabScreen } from '../screens/progress/ProgressTabScreen';
import { ReviewTabScreen } from '../screens/review/ReviewTabScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function StudyTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Home" component={HomeTabScreen} />
      <Tabs.Screen name="Practice" component={PracticeTabScreen} />
      <Tabs.Screen name="Review" component={ReviewTabScreen} />
      <Tabs.Screen name="Browse" component={BrowseTabScreen} />
      <Tabs.Screen name="Progress" component={ProgressTabScreen} />
    </Tabs.Navigator>
  );
}
