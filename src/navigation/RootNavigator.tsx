import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { BlockedRidersScreen } from '../screens/account/BlockedRidersScreen';
import { MyUploadsScreen } from '../screens/account/MyUploadsScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { ComparePickerScreen } from '../screens/compare/ComparePickerScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { RiderSearchScreen } from '../screens/friends/RiderSearchScreen';
import { GpxImportScreen } from '../screens/gpx/GpxImportScreen';
import { PublicRunScreen } from '../screens/publicRun/PublicRunScreen';
import { DaySummaryScreen } from '../screens/record/DaySummaryScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { RunDetailScreen } from '../screens/runDetail/RunDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShareRunScreen } from '../screens/share/ShareRunScreen';
import { SpotScreen } from '../screens/spot/SpotScreen';
import { useTheme, type Theme } from '../theme';

const Stack = createStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // The default of 50 points turns a drag from the left end of a slider or chart into a swipe back.
  gestureResponseDistance: 24,
};

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.negative,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  useLiveUpdates();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RunDetail" component={RunDetailScreen} />
          <Stack.Screen name="ShareRun" component={ShareRunScreen} />
          <Stack.Screen name="DaySummary" component={DaySummaryScreen} />
          <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="GpxImport" component={GpxImportScreen} />
          <Stack.Screen name="Spot" component={SpotScreen} />
          <Stack.Screen name="PublicRun" component={PublicRunScreen} />
          <Stack.Screen name="RiderSearch" component={RiderSearchScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="MyUploads" component={MyUploadsScreen} />
          <Stack.Screen name="BlockedRiders" component={BlockedRidersScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
