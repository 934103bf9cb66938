import { listProjectsReachingTarget, type Project } from '@print-studio/journal';
import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * Projects that reached their target and whose Complete prompt is unanswered. The target can be
 * reached in press mode or in a form, and the prompt then waits for Project Detail.
 */
export interface CompletePromptState {
  projectIds: string[];
  queuePrompts: (projectsBefore: readonly Project[], projectsAfter: readonly Project[]) => void;
  dismissPrompt: (projectId: string) => void;
}

export function createCompletePromptStore(): StoreApi<CompletePromptState> {
  return createStore<CompletePromptState>()((set, get) => ({
    projectIds: [],

    queuePrompts: (projectsBefore, projectsAfter) => {
      const newIds = listProjectsReachingTarget(projectsBefore, projectsAfter).map((project) => project.id);
      if (newIds.length > 0) set({ projectIds: [...get().projectIds, ...newIds] });
    },

    dismissPrompt: (projectId) => set({ projectIds: get().projectIds.filter((id) => id !== projectId) }),
  }));
}
