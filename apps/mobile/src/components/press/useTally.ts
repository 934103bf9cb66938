import {
  decrementTally,
  incrementTally,
  startTallySession,
  type Project,
  type TallyTap,
} from '@print-studio/journal';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import type { SaveProjectChange } from '../../lib/saveChange';

interface Tally {
  canUndo: boolean;
  addTap: (tap: TallyTap) => Promise<void>;
  undoLastTap: () => Promise<void>;
}

interface RecordedTap {
  tap: TallyTap;
  saveResult: Promise<boolean>;
}

const HAPTICS = {
  good: () => impactAsync(ImpactFeedbackStyle.Medium),
  misprint: () => notificationAsync(NotificationFeedbackType.Warning),
  undo: () => impactAsync(ImpactFeedbackStyle.Light),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

function playHaptic(name: keyof typeof HAPTICS): void {
  // A device without a vibrator must still count.
  HAPTICS[name]().catch(() => undefined);
}

/** Saves each tap as it happens. The counts on screen come from the stored project, never from here. */
export function useTally(project: Project, onChange: SaveProjectChange): Tally {
  const [session] = useState(() => startTallySession(project));
  const undoStackRef = useRef<RecordedTap[]>([]);
  const [canUndo, setCanUndo] = useState(false);

  function setUndoStack(undoStack: RecordedTap[]): void {
    undoStackRef.current = undoStack;
    setCanUndo(undoStack.length > 0);
  }

  async function addTap(tap: TallyTap): Promise<void> {
    playHaptic(tap.kind);
    const recordedTap = {
      tap,
      saveResult: onChange((current, context) => incrementTally(current, session, tap, context)),
    };
    setUndoStack([...undoStackRef.current, recordedTap]);
    if (await recordedTap.saveResult) return;

    playHaptic('failure');
    setUndoStack(undoStackRef.current.filter((other) => other !== recordedTap));
  }

  async function undoLastTap(): Promise<void> {
    const recordedTap = undoStackRef.current.at(-1);
    if (!recordedTap) return;
    playHaptic('undo');
    setUndoStack(undoStackRef.current.slice(0, -1));

    // The tap may still be saving, and if that fails there is nothing to subtract.
    if (!(await recordedTap.saveResult)) return;
    if (await onChange((current) => decrementTally(current, session, recordedTap.tap))) return;

    playHaptic('failure');
    setUndoStack([...undoStackRef.current, recordedTap]);
  }

  return { canUndo, addTap, undoLastTap };
}
