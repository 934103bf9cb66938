import type { FormatCount } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../lib/formatText';
import { getFormatPluralLabel } from '../../lib/labels';
import { layout } from '../../theme';
import { AppText, Card, HintText, IconTile, SplitRow } from '../ui';

interface MostActiveFormatProps {
  mostActive: FormatCount | undefined;
}

export function MostActiveFormat({ mostActive }: MostActiveFormatProps): ReactNode {
  const formatLabel = mostActive ? getFormatPluralLabel(mostActive.format) : '—';
  return (
    <Card>
      <SplitRow
        minContentWidth={190}
        trailing={
          <HintText
            style={layout.alignEnd}
          >{`${formatCount(mostActive?.count ?? 0, 'pull')} logged`}</HintText>
        }
      >
        <View accessible role="group" aria-label={`Most-active format: ${formatLabel}`} style={layout.row}>
          <IconTile icon={mostActive?.format ?? 'insights'} tone="primary" />
          <View style={layout.fill}>
            <HintText>Most-active format</HintText>
            <AppText variant="section">{formatLabel}</AppText>
          </View>
        </View>
      </SplitRow>
    </Card>
  );
}
