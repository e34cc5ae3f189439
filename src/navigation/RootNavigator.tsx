import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useAdapters} from '../hooks/useAppContext';
import {AboutScreen} from '../screens/about/AboutScreen';
import {BackupScreen} from '../screens/backup/BackupScreen';
import {BrowseScreen} from '../screens/browse/BrowseScreen';
import {DeckScreen} from '../screens/deck/DeckScreen';
import {ImportHistoryScreen} from '../screens/importHistory/ImportHistoryScreen';
import {LibraryScreen} from '../screens/library/LibraryScreen';
import {ResultsScreen} from '../screens/results/ResultsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TitleDetailScreen} from '../screens/titleDetail/TitleDetailScreen';
import {TogetherScreen} from '../screens/together/TogetherScreen';
import {VibeCheckScreen} from '../screens/vibeCheck/VibeCheckScreen';
import {colors} from '../styles/theme';
import {createLinking} from './linking';
import {MainScreen} from './MainScreen';
import type {StackParamList} from './routes';

const Stack = createNativeStackNavigator<StackParamList>();
const theme = {...DarkTheme, colors: {...DarkTheme.colors, background: colors.page}};

export function RootNavigator({apiBaseUrl}: {apiBaseUrl: string}): ReactElement {
  const {notifier, hideSplashScreen} = useAdapters();
  const navigation = useNavigationContainerRef<StackParamList>();
  const linking = useMemo(() => createLinking(apiBaseUrl), [apiBaseUrl]);
  const animation = useReducedMotion() ? 'fade' : 'default';
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    hideSplashScreen();
    return notifier.subscribeToPress(() =>
      navigation.dispatch(StackActions.popTo('Main', {screen: 'Tonight'})),
    );
  }, [isReady, hideSplashScreen, notifier, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        <Stack.Screen name="Main" component={MainScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Browse" component={BrowseScreen} />
        <Stack.Screen
          name="VibeCheck"
          component={VibeCheckScreen}
          options={{fullScreenGestureEnabled: false}}
        />
        {/* The iOS back gesture would compete with a right swipe. */}
        <Stack.Screen name="Deck" component={DeckScreen} options={{gestureEnabled: false}} />
        <Stack.Screen
          name="Together"
          component={TogetherScreen}
          options={{gestureEnabled: false}}
        />
        <Stack.Screen
          name="TitleDetail"
          component={TitleDetailScreen}
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
