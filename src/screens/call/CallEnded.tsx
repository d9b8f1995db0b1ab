import type { VisitSummary } from '@hemstund/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackToStart } from '../../components/call/BackToStart';
import { CallNotice } from '../../components/call/CallNotice';
import { Button } from '../../components/common';
import { useRoomState } from '../../hooks/useMediaRoom';
import { useOtherName } from '../../hooks/useOtherName';
import { useUser } from '../../hooks/useUser';
import { setCallIntent } from '../../store/callIntent';
import { VisitOver } from './VisitOver';

/** Says why the call ended, and offers the way back in for as long as the visit is open. */
export function CallEnded({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useOtherName(visit);
  const isSpecialist = useUser().role === 'specialist';
  const cause = useRoomState((room) => room.endCause);
  if (!cause) return null;
  // The room hears of it a moment before the visit has been fetched again.
  if (cause === 'completed' || cause === 'cancelled')
    return <VisitOver visit={{ ...visit, status: cause }} />;

  const unanswered = isSpecialist ? 'callAgain' : 'waitAgain';
  const again = visit.answeredAt ? 'return' : unanswered;
  const way = cause === 'taken_over' ? 'takeBack' : again;
  const canClose = isSpecialist && again === 'return';
  // Most calls end because the talk is over, and returning rings the other person, so it is not the main way on.
  const isDone = !isSpecialist && again === 'return';

  return (
    <CallNotice name={name} title={t(`call.ended.${cause}`, { name })} text={t(`call.wayBack.${way}.text`)}>
      {isDone && <BackToStart />}
      {canClose && (
        <Button
          icon="edit-3"
          label={t('specialist.close.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('VisitClose', { visitId: visit.id }))}
        />
      )}
      <Button
        needsConnection
        kind={again === 'return' ? 'secondary' : 'forward'}
        icon="video"
        label={t(`call.wayBack.${way}.action`)}
        onPress={() => setCallIntent(visit.id, way === 'callAgain' ? 'call' : 'join')}
      />
      {!isDone && <BackToStart kind="text" />}
    </CallNotice>
  );
}
