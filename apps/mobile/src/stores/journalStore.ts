import {
  createEmptyJournal,
  type ChangeContext,
  type Journal,
  type JournalChange,
} from '@print-studio/journal';
import {
  createJournalStorage,
  type LoadFailure,
  type LoadOptions,
  type Snapshot,
} from '@print-studio/storage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../lib/services';
import { createTaskQueue } from '../lib/taskQueue';

export interface JournalState {
  /** Always the journal that is on disk: a change is published only after its write succeeds. */
  journal: Journal;
  loadStatus: 'loading' | 'loaded' | LoadFailure;
  hasRecoveryNotice: boolean;

  loadJournal: (options?: LoadOptions) => Promise<void>;
  /** Rejects when `change` throws or the write fails. Changes that arrive during a write share the next one. */
  commitChange: (change: JournalChange) => Promise<void>;
  replaceJournal: (journal: Journal, source?: Snapshot) => Promise<void>;
  readRawFile: () => Promise<Uint8Array | undefined>;
  dismissRecoveryNotice: () => void;
}

export type JournalStore = StoreApi<JournalState>;

interface QueuedChange {
  change: JournalChange;
  context: ChangeContext;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** A change that throws is rejected on its own; the rest of the batch still applies. */
function applyBatch(journal: Journal, batch: QueuedChange[]): Journal {
  let nextJournal = journal;
  for (const { change, context, reject } of batch) {
    try {
      nextJournal = change(nextJournal, context);
    } catch (error) {
      reject(error);
    }
  }
  return nextJournal;
}

export function createJournalStore({
  files,
  clock,
  createId,
}: Pick<Services, 'files' | 'clock' | 'createId'>): JournalStore {
  const storage = createJournalStorage(files);
  const enqueueTask = createTaskQueue();
  const queuedChanges: QueuedChange[] = [];

  return createStore<JournalState>()((set, get) => {
    async function writeQueuedChanges(): Promise<void> {
      const batch = queuedChanges.splice(0);
      const journal = applyBatch(get().journal, batch);
      try {
        if (journal !== get().journal) await storage.saveJournal(journal);
      } catch (error) {
        for (const { reject } of batch) reject(error);
        return;
      }
      for (const { resolve } of batch) resolve();
      set({ journal });
    }

    return {
      journal: createEmptyJournal(),
      loadStatus: 'loading',
      hasRecoveryNotice: false,

      loadJournal: (options) =>
        enqueueTask(async () => {
          const result = await storage.loadJournal(options);
          if (result.status === 'failed') set({ loadStatus: result.failure });
          else
            set({
              loadStatus: 'loaded',
              journal: result.journal,
              hasRecoveryNotice: result.wasMainFileDamaged,
            });
        }),

      commitChange: (change) =>
        new Promise((resolve, reject) => {
          queuedChanges.push({ change, context: { now: clock.getNow(), createId }, resolve, reject });
          if (queuedChanges.length === 1) void enqueueTask(writeQueuedChanges);
        }),

      replaceJournal: (journal, source) =>
        enqueueTask(async () => {
          await storage.replaceJournal(journal, clock.getNow(), source);
          set({ loadStatus: 'loaded', journal, hasRecoveryNotice: false });
        }),

      readRawFile: () => enqueueTask(() => storage.readRawFile()),

      dismissRecoveryNotice: () => set({ hasRecoveryNotice: false }),
    };
  });
}
