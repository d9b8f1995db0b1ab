import type { Role, VisitSummary } from '@hemstund/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackToStart } from '../../components/call/BackToStart';
import { Badge, Button, EmptyState, Screen, useAnnouncement } from '../../components/common';
import { refundText } from '../../components/visits/visitWords';
import { useUser } from '../../hooks/useUser';
import { i18n } from '../../i18n';

function outcomeOf(visit: VisitSummary, role: Role): ComponentProps<typeof EmptyState> {
  const { t } = i18n;
  const { status, cancelCause } = visit;
  if (status === 'pending_payment') return { icon: 'credit-card', title: t('call.over.unpaid') };
  if (status === 'no_show') return { icon: 'phone-missed', tone: 'warning', title: t('call.over.missed') };
  if (status === 'completed') {
    const thanks = {
      title: t('call.over.thanks'),
      text: t('call.over.readNote', { name: visit.specialist?.name }),
    };
    return {
      icon: 'check',
      tone: 'good',
      ...(role === 'patient' ? thanks : { title: t('call.over.closed') }),
    };
  }
  if (!visit.scheduledAt && cancelCause === 'patient')
    return { icon: 'log-out', title: t('dropIn.leave.done') };
  return {
    icon: 'x-circle',
    tone: 'warning',
    title: t(cancelCause === 'drop_in_closed' ? 'dropIn.closed' : 'call.over.cancelled'),
    text: role === 'patient' && cancelCause ? t(`visits.cancelCause.${cancelCause}`) : undefined,
  };
}

/** What stands in the meeting's place when the visit has none to offer. */
export function VisitOver({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const outcome = outcomeOf(visit, role);
  const refund = role === 'patient' && refundText(visit);
  const seeVisit = () => navigation.dispatch(StackActions.popTo('Visit', { visitId: visit.id }));
  useAnnouncement(outcome.title);

  const footer = (
    <>
      {role === 'patient' && <Button label={t('call.over.seeVisit')} onPress={seeVisit} />}
      <BackToStart kind={role === 'patient' ? 'secondary' : 'forward'} />
    </>
  );
  return (
    <Screen title={t('call.title')} footer={footer}>
      <View role="alert" aria-live="polite" style={styles.fill}>
        <EmptyState {...outcome}>
          <View>{refund && <Badge tone="good" icon="rotate-ccw" label={refund} />}</View>
        </EmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
