import type { VisitSummary } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FRAME_TEXT_SCALE, radius, size, space, themedStyles } from '../../theme';
import { Button, Icon, PlainDialog, Text, Touchable } from '../common';
import { PatientRecord } from './PatientRecord';

/** Shows the patient's reason during the call. After "Take next" there is no earlier chance to read it. */
export function ReasonButton({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shown, setShown] = useState(false);

  return (
    <>
      <Touchable onPress={() => setShown(true)} style={styles.button}>
        <Icon name="file-text" size={size.iconSmall} />
        <Text variant="label" maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
          {t('specialist.reason')}
        </Text>
      </Touchable>
      <PlainDialog visible={shown} title={visit.patient.name} onDismiss={() => setShown(false)}>
        <PatientRecord visitId={visit.id} />
        <Button kind="secondary" label={t('common.close')} onPress={() => setShown(false)} />
      </PlainDialog>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.overVideo,
  },
}));
