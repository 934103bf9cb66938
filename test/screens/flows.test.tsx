import { FLOW_SUITES } from '../flows';
import { testWithApp } from './nativeDriver';

for (const [suiteName, defineFlows] of Object.entries(FLOW_SUITES)) {
  describe(suiteName, () => defineFlows(testWithApp, expect));
}
