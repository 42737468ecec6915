import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import BroadcastScreen from '../screens/BroadcastScreen';
import ClassroomScreen from '../screens/ClassroomScreen';
import RoleChoiceScreen from '../screens/RoleChoiceScreen';
import RoomCodeScreen from '../screens/RoomCodeScreen';
import ScanScreen from '../screens/ScanScreen';
import SignInScreen from '../screens/SignInScreen';
import { colors } from '../theme';

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

/** Scan is always the first route, and at most one other route is above it. */
export default function RootNavigator({ onReady }) {
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: 'fade' }),
        }}
      >
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="RoomCode" component={RoomCodeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
        <Stack.Screen
          name="Classroom"
          component={ClassroomScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Broadcast"
          component={BroadcastScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
