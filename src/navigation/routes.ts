import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Params become part of the web address, so they hold ids and nothing about anyone's health.
type OfVisit = { visitId: string };

type AboutRoutes = { Terms: undefined; Privacy: undefined; Contact: undefined };

export type SignedOutRoutes = AboutRoutes & { Welcome: undefined; SignIn: undefined };

export type TabRoutes = {
  Home: undefined;
  Visits: undefined;
  Messages: undefined;
  MyDay: undefined;
  Availability: undefined;
  Dashboard: undefined;
  Book: undefined;
  Profile: undefined;
};

export type StackRoutes = AboutRoutes & {
  FirstProfile: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BookSpecialty: undefined;
  BookSpecialist: undefined;
  BookTime: undefined;
  BookReason: undefined;
  Payment: OfVisit & { openPage?: boolean };
  Confirmation: OfVisit;
  Visit: OfVisit;
  DropIn: undefined;
  Meeting: OfVisit;
  VisitClose: OfVisit;
  NewThread: undefined;
  Thread: { threadId: string };
  VisitAdmin: OfVisit;
  BookFollowUp: { taskId: string };
};

export type SignedOutProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
