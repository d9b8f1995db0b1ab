import { SECOND_MS, type VisitSummary } from '@hemstund/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PayByCard } from '../../components/booking/PayByCard';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  Heading,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../components/common';
import { HoldCountdown, holdLeftMs } from '../../components/visits/HoldCountdown';
import { VisitFacts } from '../../components/visits/VisitFacts';
import { refundText } from '../../components/visits/visitWords';
import { useNow } from '../../hooks/useNow';
import { useVisit } from '../../hooks/useVisit';
import { useCancelVisit } from '../../hooks/useBooking';
import type { StackProps } from '../../navigation/routes';
import { moveOn } from './steps';

type Props = StackProps<'Payment'>;

/** Where the patient stands while the payment page is open. Only the server's word moves them on. */
export function OpenPaymentScreen(props: Props) {
  const { t } = useTranslation();
  const { navigation, route } = props;
  const query = useVisit(route.params.visitId);
  const visit = query.data;
  const focused = useIsFocused();

  useEffect(() => {
    const booked = visit && visit.status !== 'pending_payment' && visit.status !== 'cancelled';
    if (booked && focused) moveOn(navigation, visit);
  }, [focused, navigation, visit]);

  if (visit?.status === 'pending_payment') return <Holding visit={visit} {...props} />;
  if (visit?.status === 'cancelled') return <NotBooked visit={visit} {...props} />;
  return (
    <Screen title={t('booking.payment.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function Holding({ visit, navigation, route }: Props & { visit: VisitSummary }) {
  const { t } = useTranslation();
  const leftMs = holdLeftMs(visit, useNow(SECOND_MS));

  // Once only: a reload must not open the page by itself.
  useEffect(() => navigation.setParams({ openPage: undefined }), [navigation]);

  return (
    <Screen
      title={t('booking.payment.title')}
      footer={
        leftMs > 0 && (
          <PayByCard visit={visit} label={t('booking.payment.open')} openAtOnce={route.params.openPage} />
        )
      }
    >
      <HoldCountdown large leftMs={leftMs} />
      {leftMs > 0 ? (
        <>
          <Heading centered>{t('booking.payment.holding')}</Heading>
          <Text variant="secondary" centered>
            {t('booking.payment.explain')}
          </Text>
        </>
      ) : (
        <Notice icon="clock" text={t('booking.payment.checking')} />
      )}
      <VisitFacts visit={visit} />
      <GiveUp visitId={visit.id} />
    </Screen>
  );
}

function GiveUp({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const cancel = useCancelVisit();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button compact kind="text" label={t('booking.payment.giveUp')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        needsConnection
        visible={asking}
        title={t('booking.payment.giveUpTitle')}
        text={t('booking.payment.giveUpText')}
        confirmLabel={t('booking.payment.giveUpConfirm')}
        dismissLabel={t('visits.cancel.keep')}
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate({ params: { id: visitId }, body: {} })}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

function NotBooked({ visit, navigation }: Props & { visit: VisitSummary }) {
  const { t } = useTranslation();
  const bookAgain = () => navigation.popTo(visit.kind === 'drop_in' ? 'DropIn' : 'BookReason');

  return (
    <Screen
      title={t('booking.payment.title')}
      footer={
        <>
          <Button needsConnection label={t('booking.payment.again')} onPress={bookAgain} />
          <Button kind="secondary" label={t('common.close')} onPress={navigation.popToTop} />
        </>
      }
    >
      <EmptyState
        icon="clock"
        tone="warning"
        title={t('booking.payment.ended')}
        text={t(`visits.cancelCause.${visit.cancelCause ?? 'hold_expired'}`)}
      >
        <Notice kind="good" text={refundText(visit) ?? t('booking.payment.nothingCharged')} />
      </EmptyState>
    </Screen>
  );
}
