import { expect, test } from '@playwright/test';
import { FLOW_SUITES } from '../flows';
import { testWithApp } from './browserDriver';

for (const [suiteName, defineFlows] of Object.entries(FLOW_SUITES)) {
  test.describe(suiteName, () => defineFlows(testWithApp, expect));
}
