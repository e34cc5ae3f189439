import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {useUserData} from '../hooks/useUserData';
import {ChatScreen} from '../screens/chat/ChatScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {TasteScreen} from '../screens/taste/TasteScreen';
import {TonightScreen} from '../screens/tonight/TonightScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function MainScreen(): ReactElement {
  const isOnboarded = useUserData(data => data.settings.onboarded);
  if (!isOnboarded) {
    return <OnboardingScreen />;
  }
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Chat" component={ChatScreen} />
      <Tabs.Screen name="Tonight" component={TonightScreen} />
      <Tabs.Screen name="Taste" component={TasteScreen} />
    </Tabs.Navigator>
  );
}
