import { deleteProject, type Project } from '@print-studio/journal';
import { router } from 'expo-router';
import { formatCount } from '../../lib/formatText';
import type { SaveJournalChange } from '../../lib/saveChange';
import type { DestructiveAction } from '../ui';

export function createDeleteProjectAction(
  project: Project,
  saveChange: SaveJournalChange,
): DestructiveAction {
  return {
    label: 'Delete project',
    confirmation: {
      title: 'Delete this project?',
      message: `“${project.title}” will be deleted with its ${formatCount(project.layers.length, 'layer')}, ${formatCount(project.pulls.length, 'pull')}, drying windows and checklist. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    onConfirmed: () => {
      // Navigating first keeps the closing screen from turning into "Project not found".
      router.dismissTo('/projects');
      void saveChange((journal) => deleteProject(journal, project.id));
    },
  };
}
