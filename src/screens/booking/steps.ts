import type { VisitSummary } from '@hemstund/contract';
import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback } from 'react';
import type { StackRoutes } from '../../navigation/routes';
import { clearBookingDraft } from '../../store/bookingDraft';

type Navigation = Pick<NativeStackNavigationProp<StackRoutes>, 'navigate' | 'popTo'>;

export const bookingStep = (current: number) => ({ current, total: 4 });

/** Leads a requested visit to its payment or, once it is paid or billed, out of the steps for good. */
export function moveOn(navigation: Navigation, { id: visitId, status, kind }: VisitSummary): void {
  if (status === 'pending_payment') return navigation.navigate('Payment', { visitId, openPage: true });

  void notificationAsync(NotificationFeedbackType.Success);
  navigation.popTo('Tabs');
  navigation.navigate(kind === 'drop_in' ? 'Meeting' : 'Confirmation', { visitId });
  clearBookingDraft();
}

/** Stands in for a step that was opened by its address, without the choices that lead to it. */
export function BackToFirstStep() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.dispatch(StackActions.popTo('BookSpecialty')), [navigation]));
  return null;
}
