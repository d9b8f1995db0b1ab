import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { ContactScreen } from '../screens/signIn/ContactScreen';
import { NoticeScreen } from '../screens/signIn/NoticeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { watchSignIn } from '../services/signIn';
import { signedOutLinking } from './linking';
import { Navigation } from './Navigation';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOut() {
  useEffect(() => watchSignIn(), []);

  return (
    <Navigation linking={signedOutLinking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Terms" component={NoticeScreen} />
        <Stack.Screen name="Privacy" component={NoticeScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
      </Stack.Navigator>
    </Navigation>
  );
}
