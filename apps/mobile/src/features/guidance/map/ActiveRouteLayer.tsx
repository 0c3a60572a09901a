import { useNextStep, useRouteLine } from '../../../hooks/driving/useRouteLine.ts';
import { useActiveRoute } from '../../../hooks/guidance/useActiveRoute.ts';
import { RouteLayer } from '../../map/RouteLayer.tsx';
import { findCurrentStep } from '../panel-content.ts';
import { clipRoute } from './clip-route.ts';
import { DrivenPathLayer } from './DrivenPathLayer.tsx';
import { GUIDANCE_Z_INDEX } from './guidance-z-index.ts';
import { TurnArrowLayer } from './TurnArrowLayer.tsx';

/** Draws the route from the last manoeuvre on. It renders when a manoeuvre is passed, not with each fix. */
export function ActiveRouteLayer() {
  const route = useActiveRoute();
  const line = useRouteLine();
  const nextStep = useNextStep();
  if (!route || !line || !nextStep) return null;

  const startIndex = findCurrentStep(route, nextStep.polylineIndex).polylineIndex;
  const currentPart = clipRoute(route, startIndex, nextStep.polylineIndex);
  const laterPart = clipRoute(route, nextStep.polylineIndex, route.polyline.length - 1);

  return (
    <>
      {currentPart.trafficSegments.length > 0 && (
        <RouteLayer route={currentPart} zIndex={GUIDANCE_Z_INDEX.currentStep} />
      )}
      <DrivenPathLayer line={line} fromOffsetM={line.offsetsM[startIndex]!} />
      {laterPart.trafficSegments.length > 0 && <RouteLayer route={laterPart} />}
      <TurnArrowLayer
        line={line}
        step={nextStep}
        followingStep={route.steps.find((step) => step.polylineIndex > nextStep.polylineIndex)}
      />
    </>
  );
}
