import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { IconName, Tone } from '../../theme';
import { Card, CardRow, IconTile, useAnnouncement } from '../common';
import { ButtonRow } from '../common/ButtonRow';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

/** Tells of something that stands in the call's way. Its children are the buttons that deal with it. */
export function Advice({ icon, tone, title, text, children }: Props) {
  useAnnouncement(`${title}. ${text}`);
  return (
    <Card>
      <View role="alert" aria-live="assertive">
        <CardRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={text} />
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}
