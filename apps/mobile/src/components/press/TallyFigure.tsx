import { getSpareSheetCount, getTallyCount, type Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../lib/formatText';
import { layout } from '../../theme';
import { AppText, ProgressBar } from '../ui';

interface TallyFigureProps {
  project: Project;
  layerId: string | undefined;
}

export function TallyFigure({ project, layerId }: TallyFigureProps): ReactNode {
  const goodCount = getTallyCount(project, layerId);
  const remainingCount = project.targetEdition - goodCount;
  const spareCount = getSpareSheetCount(project, layerId);
  const caption = joinDetails(
    `of ${project.targetEdition}`,
    remainingCount > 0 ? `${remainingCount} to go` : 'target reached',
    spareCount !== undefined && spareCount >= 0 && `${spareCount} spare`,
  );

  return (
    <View style={layout.stack}>
      <View>
        <View accessible role="status" aria-live="polite" aria-label={`Good sheets: ${goodCount}`}>
          <AppText variant="tally" isCentered numberOfLines={1} adjustsFontSizeToFit>
            {goodCount}
          </AppText>
        </View>
        <AppText color="textSecondary" isCentered>
          {caption}
        </AppText>
        {spareCount !== undefined && spareCount < 0 && (
          <AppText
            role="alert"
            variant="secondaryStrong"
            color="warning"
            isCentered
          >{`${-spareCount} short: the edition can no longer be reached`}</AppText>
        )}
      </View>
      <ProgressBar
        isThick
        fraction={goodCount / project.targetEdition}
        tone={remainingCount > 0 ? 'primary' : 'done'}
      />
    </View>
  );
}
