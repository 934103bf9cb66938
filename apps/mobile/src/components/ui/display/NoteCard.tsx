import type { ReactNode } from 'react';
import { layout } from '../../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface NoteCardProps {
  label: string;
  text: string;
}

export function NoteCard({ label, text }: NoteCardProps): ReactNode {
  return (
    <Card style={layout.tightStack}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}
