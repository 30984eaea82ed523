import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { BrowseScreen } from '../screens/browse/BrowseScreen';
import { ContactScreen } from '../screens/contact/ContactScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PersonalContactFormScreen } from '../screens/personal/PersonalContactFormScreen';
import { PersonalContactsScreen } from '../screens/personal/PersonalContactsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { DocumentScreen } from '../screens/settings/DocumentScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SourcesScreen } from '../screens/settings/SourcesScreen';
import { NoticeScreen } from '../screens/start/NoticeScreen';
import { colors } from '../theme';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const { device } = useServices();
  const { settings } = useSettings();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={() => device.hideSplashScreen()}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {settings.disclaimerAccepted ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Browse" component={BrowseScreen} />
            <Stack.Screen name="Contact" component={ContactScreen} />
            <Stack.Screen name="PersonalContacts" component={PersonalContactsScreen} />
            <Stack.Screen name="PersonalContactForm" component={PersonalContactFormScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            <Stack.Screen name="Document" component={DocumentScreen} />
          </>
        ) : (
          <Stack.Screen name="Notice" component={NoticeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
