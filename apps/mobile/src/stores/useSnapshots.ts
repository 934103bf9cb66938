import { listSnapshots, type Snapshot } from '@print-studio/storage';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../lib/services';
import { useStores } from './StoresProvider';

interface Snapshots {
  snapshots: Snapshot[];
  refreshSnapshots: () => void;
}

/** Lists the replaced journals, and lists them again whenever the stored journal changes. */
export function useSnapshots(): Snapshots {
  const { files } = useServices();
  const { journalStore } = useStores();
  const [snapshots, setSnapshots] = useState<Snapshot[]>([]);

  const refreshSnapshots = useCallback(() => {
    // After a failed listing the last one stays on screen.
    listSnapshots(files).then(setSnapshots, () => undefined);
  }, [files]);

  useEffect(() => {
    refreshSnapshots();
    return journalStore.subscribe(refreshSnapshots);
  }, [journalStore, refreshSnapshots]);

  return { snapshots, refreshSnapshots };
}
