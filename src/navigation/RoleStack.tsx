import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useUser } from '../hooks/useUser';
import { BookReasonScreen } from '../screens/booking/BookReasonScreen';
import { BookSpecialistScreen } from '../screens/booking/BookSpecialistScreen';
import { BookSpecialtyScreen } from '../screens/booking/BookSpecialtyScreen';
import { BookTimeScreen } from '../screens/booking/BookTimeScreen';
import { ConfirmationScreen } from '../screens/booking/ConfirmationScreen';
import { OpenPaymentScreen } from '../screens/booking/OpenPaymentScreen';
import { MeetingScreen } from '../screens/call/MeetingScreen';
import { BookFollowUpScreen } from '../screens/coordinator/BookFollowUpScreen';
import { VisitAdminScreen } from '../screens/coordinator/VisitAdminScreen';
import { DropInScreen } from '../screens/dropIn/DropInScreen';
import { NewThreadScreen } from '../screens/messages/NewThreadScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { FirstProfileScreen } from '../screens/profile/FirstProfileScreen';
import { ContactScreen } from '../screens/signIn/ContactScreen';
import { NoticeScreen } from '../screens/signIn/NoticeScreen';
import { VisitCloseScreen } from '../screens/specialist/VisitCloseScreen';
import { VisitScreen } from '../screens/visits/VisitScreen';
import { RoleTabs } from './RoleTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
type StackNavigator = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This is how `useNavigation` gets its types.
  interface RootNavigator extends StackNavigator {}
}

/** A role's tabs, and the screens that open above them. */
export function RoleStack() {
  const { role, email } = useUser();

  if (role === 'patient' && !email) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="FirstProfile" component={FirstProfileScreen} />
      </Stack.Navigator>
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      {role === 'patient' && (
        <>
          <Stack.Screen name="BookSpecialty" component={BookSpecialtyScreen} />
          <Stack.Screen name="BookSpecialist" component={BookSpecialistScreen} />
          <Stack.Screen name="BookTime" component={BookTimeScreen} />
          <Stack.Screen name="BookReason" component={BookReasonScreen} />
          <Stack.Screen name="Payment" component={OpenPaymentScreen} />
          <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
          <Stack.Screen name="Visit" component={VisitScreen} />
          <Stack.Screen name="DropIn" component={DropInScreen} />
          <Stack.Screen name="NewThread" component={NewThreadScreen} />
        </>
      )}
      {role === 'specialist' && <Stack.Screen name="VisitClose" component={VisitCloseScreen} />}
      {role === 'coordinator' && (
        <>
          <Stack.Screen name="VisitAdmin" component={VisitAdminScreen} />
          <Stack.Screen name="BookFollowUp" component={BookFollowUpScreen} />
        </>
      )}
      {role !== 'specialist' && <Stack.Screen name="Thread" component={ThreadScreen} />}
      {role !== 'coordinator' && (
        <Stack.Screen name="Meeting" component={MeetingScreen} options={{ gestureEnabled: false }} />
      )}
      <Stack.Screen name="Terms" component={NoticeScreen} />
      <Stack.Screen name="Privacy" component={NoticeScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
    </Stack.Navigator>
  );
}
