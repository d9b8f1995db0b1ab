import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar, tabIcon } from '../components/common';
import { useAttendingOnDuty } from '../hooks/useDropIn';
import { useProfileSync } from '../hooks/useProfile';
import { useUnreadCount } from '../hooks/useThreads';
import { useUser } from '../hooks/useUser';
import { BookForPatientScreen } from '../screens/coordinator/BookForPatientScreen';
import { StaffDashboardScreen } from '../screens/coordinator/StaffDashboardScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { AvailabilityScreen } from '../screens/specialist/AvailabilityScreen';
import { MyDayScreen } from '../screens/specialist/MyDayScreen';
import { VisitsScreen } from '../screens/visits/VisitsScreen';
import type { IconName } from '../theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Visits: 'calendar',
  Messages: 'message-circle',
  MyDay: 'sun',
  Availability: 'clock',
  Dashboard: 'grid',
  Book: 'plus-circle',
  Profile: 'user',
};

export function RoleTabs() {
  const { t } = useTranslation();
  const { role } = useUser();
  const unreadBadge = { tabBarBadge: useUnreadCount() };
  useProfileSync();
  useAttendingOnDuty();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`app.tabs.${route.name}`),
        tabBarIcon: tabIcon(ICONS[route.name]),
      })}
    >
      {role === 'patient' && (
        <>
          <Tab.Screen name="Home" component={HomeScreen} />
          <Tab.Screen name="Visits" component={VisitsScreen} />
          <Tab.Screen name="Messages" component={MessagesScreen} options={unreadBadge} />
        </>
      )}
      {role === 'specialist' && (
        <>
          <Tab.Screen name="MyDay" component={MyDayScreen} />
          <Tab.Screen name="Availability" component={AvailabilityScreen} />
        </>
      )}
      {role === 'coordinator' && (
        <>
          <Tab.Screen name="Dashboard" component={StaffDashboardScreen} options={unreadBadge} />
          <Tab.Screen name="Book" component={BookForPatientScreen} />
        </>
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
