import { useTranslation } from 'react-i18next';

import { useActiveRoute } from '../../../hooks/guidance/useActiveRoute.ts';
import { useTrip } from '../../../hooks/guidance/useTrip.ts';
import { MAP_Z_INDEX } from '../../map/map-z-index.ts';
import { PinMarker } from '../../map/PinMarker.tsx';

const PIN_STYLE = { variant: 'ink', zIndex: MAP_Z_INDEX.destination } as const;

/** Pins the stops, the chosen parking, and the destination or the entrance that the route leads to. */
export function TripPins() {
  const { t } = useTranslation();
  const trip = useTrip();
  const route = useActiveRoute();
  if (!trip || !route) return null;

  const { destination, stops, parkingTarget } = trip;
  const entrance = parkingTarget ? undefined : route.entrance;

  return (
    <>
      {stops.map((stop, index) => (
        <PinMarker
          {...PIN_STYLE}
          key={index}
          point={stop}
          text={String(index + 1)}
          accessibilityLabel={stop.name}
        />
      ))}
      {parkingTarget && (
        <PinMarker
          {...PIN_STYLE}
          point={parkingTarget}
          icon="parking"
          accessibilityLabel={parkingTarget.name}
        />
      )}
      {entrance ? (
        <PinMarker
          {...PIN_STYLE}
          point={entrance}
          icon="enter-outline"
          size="large"
          accessibilityLabel={
            entrance.label
              ? t('guidance.labelledEntrance', { label: entrance.label })
              : t('guidance.entrance')
          }
        />
      ) : (
        <PinMarker
          {...PIN_STYLE}
          point={destination}
          icon="flag"
          accessibilityLabel={destination.name}
        />
      )}
    </>
  );
}
