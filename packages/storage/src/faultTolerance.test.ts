import { describeFaultTolerance } from '@print-studio/test/describeFaultTolerance';
import { createMemoryFileStore } from '@print-studio/test/standIns/memoryFileStore';

describeFaultTolerance(createMemoryFileStore);
