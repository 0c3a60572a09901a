import type { Scenario } from '../../scenario-session.ts';
import { runAlertsScenario } from './alerts.ts';
import { runGuidanceScenario } from './guidance.ts';
import { runIncidentsScenario } from './incidents.ts';
import { runParkingScenario } from './parking.ts';
import { runTripOptionsScenario } from './trip-options.ts';

export const DRIVING_SCENARIOS: Record<string, Scenario> = {
  guidance: runGuidanceScenario,
  alerts: runAlertsScenario,
  'trip-options': runTripOptionsScenario,
  parking: runParkingScenario,
  incidents: runIncidentsScenario,
};
