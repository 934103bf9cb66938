import { getNextTickDelay, toLocalDate, type LocalDate } from '@print-studio/journal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../lib/services';
import type { JournalStore } from './journalStore';

export interface ClockState {
  /** Epoch milliseconds at the last tick. */
  now: number;
  today: LocalDate;
  /** Reads the clock and schedules the next tick. */
  refreshTime: () => void;
  stopTimer: () => void;
}

export function createClockStore(clock: Clock, journalStore: JournalStore): StoreApi<ClockState> {
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<ClockState>()((set, get) => ({
    now: clock.getNow(),
    today: toLocalDate(clock.getNow()),

    refreshTime: () => {
      const now = clock.getNow();
      set({ now, today: toLocalDate(now) });
      clearTimeout(tickTimeout);
      tickTimeout = setTimeout(
        get().refreshTime,
        getNextTickDelay(journalStore.getState().journal.projects, now),
      );
    },

    stopTimer: () => clearTimeout(tickTimeout),
  }));
}
