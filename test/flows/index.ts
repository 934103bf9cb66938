import { defineAcceptanceFlows } from './acceptance';
import { defineBackupFlows } from './backup';
import { defineFindingFlows } from './finding';
import { defineLayerFlows } from './layers';
import { definePlanningFlows } from './planning';
import { definePressFlows } from './press';
import { defineProjectFlows } from './projects';
import { definePullFlows } from './pulls';
import { defineRecipeFlows } from './recipes';

/** Each takes its runner's test function and `expect`. */
export const FLOW_SUITES = {
  acceptance: defineAcceptanceFlows,
  projects: defineProjectFlows,
  layers: defineLayerFlows,
  pulls: definePullFlows,
  press: definePressFlows,
  planning: definePlanningFlows,
  finding: defineFindingFlows,
  recipes: defineRecipeFlows,
  backup: defineBackupFlows,
};
