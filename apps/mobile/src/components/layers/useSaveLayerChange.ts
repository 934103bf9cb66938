import { getChangeImpact, type Project, type ProjectChange } from '@print-studio/journal';
import { formatCount } from '../../lib/formatText';
import type { SaveProjectChange } from '../../lib/saveChange';
import { useServices } from '../../lib/services';
import { useConfirm, type Confirmation } from '../ui';

type SaveLayerChange = (
  change: ProjectChange,
  confirmation: Omit<Confirmation, 'message'>,
) => Promise<boolean>;

/** Saves a layer change, asking first when it is destructive or changes the printed count. */
export function useSaveLayerChange(project: Project, onChange: SaveProjectChange): SaveLayerChange {
  const { clock, createId } = useServices();
  const confirm = useConfirm();

  return async (change, confirmation) => {
    const impact = getChangeImpact(project, change, { now: clock.getNow(), createId });
    const warnings: string[] = [];
    if (confirmation.isDestructive) {
      warnings.push(
        `Its ${formatCount(impact.removedPullCount, 'pull')} and ${formatCount(impact.removedStepCount, 'checklist step')} will be deleted too.`,
      );
    }
    if (impact.printedAfter !== impact.printedBefore) {
      warnings.push(
        `Printed goes from ${impact.printedBefore} to ${impact.printedAfter}, because only the last layer's good sheets are finished.`,
      );
    }

    const isConfirmed =
      warnings.length === 0 || (await confirm({ ...confirmation, message: warnings.join(' ') }));
    return isConfirmed && onChange(change);
  };
}
