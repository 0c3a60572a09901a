import type { Lane, Language, Route, Step, Units } from '@virage/contracts';
import type { RouteProgress, Trip } from '@virage/guidance';
import { formatDistance, formatInstruction, formatStepLabel } from '@virage/i18n';
import type { TFunction } from 'i18next';

/** Earlier than this, the lanes of a manoeuvre would be taken for those of the junction in view. */
const LANE_HINT_DISTANCE_M = { street: 500, motorway: 2000 };

interface PanelContent {
  /** A manoeuvre, or a direction in degrees clockwise from the top of the screen. */
  icon: Step | number;
  headline: string;
  label: string;
  accessibilityLabel: string;
  lanes?: Lane[];
  followingStep?: Step;
}

interface PanelState {
  route: Route;
  trip: Trip;
  progress: RouteProgress;
  hasArrived: boolean;
  vehicleHeadingDeg: number;
}

interface TextFormat {
  t: TFunction;
  language: Language;
  units: Units;
}

function createContent(icon: PanelContent['icon'], headline: string, label: string): PanelContent {
  return { icon, headline, label, accessibilityLabel: `${headline}. ${label}` };
}

/** Returns the step whose stretch of road the car is on. */
export function findCurrentStep({ steps }: Route, nextPolylineIndex: number): Step {
  return steps.findLast(({ polylineIndex }) => polylineIndex < nextPolylineIndex) ?? steps[0]!;
}

export function getPanelContent(
  { route, trip, progress, hasArrived, vehicleHeadingDeg }: PanelState,
  { t, language, units }: TextFormat,
): PanelContent {
  const { nextStep, distanceToStepM, followingStep, pathToRoute, pathToDestination } = progress;

  if (hasArrived && trip.parkingTarget && pathToDestination) {
    // After arrival the map is north-up, so the bearing is also the direction on the screen.
    return createContent(
      pathToDestination.bearingDeg,
      formatDistance(pathToDestination.distanceM, units, language),
      t('guidance.arrival.walkToDestination', { destination: trip.destination.name }),
    );
  }
  if (hasArrived) {
    const arrivalStep = route.steps.at(-1)!;
    return createContent(
      arrivalStep,
      t('guidance.arrival.title'),
      formatStepLabel(arrivalStep, language, progress.arrivalDetails),
    );
  }
  if (pathToRoute) {
    return createContent(
      pathToRoute.bearingDeg - vehicleHeadingDeg,
      formatDistance(pathToRoute.distanceM, units, language),
      t('guidance.status.offRoute'),
    );
  }

  const currentStep = findCurrentStep(route, nextStep.polylineIndex);
  const headline = formatDistance(distanceToStepM, units, language);
  const hasLaneHint =
    distanceToStepM <= LANE_HINT_DISTANCE_M[currentStep.isMotorway ? 'motorway' : 'street'] &&
    nextStep.lanes?.some((lane) => lane.activeDirection);
  const isInRoundabout =
    nextStep.maneuver === 'roundabout_exit' && currentStep.maneuver === 'roundabout';
  return {
    // The driver is still counting exits, so the icon with the exit's number stays.
    icon: isInRoundabout ? currentStep : nextStep,
    headline,
    label: formatStepLabel(nextStep, language, progress.arrivalDetails),
    accessibilityLabel: `${headline}. ${formatInstruction(nextStep, language, progress.arrivalDetails)}`,
    lanes: hasLaneHint ? nextStep.lanes : undefined,
    followingStep,
  };
}
