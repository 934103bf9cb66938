import { useRef, useState } from 'react';

export interface ExclusiveAction {
  isRunning: boolean;
  runAction: () => Promise<void>;
}

/** Ignores calls made while `action` is still running, such as the second half of a double tap. */
export function useExclusiveAction(action: () => Promise<void>): ExclusiveAction {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
