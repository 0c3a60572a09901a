import { useEffect, useState } from 'react';

import type { SimulatorApi } from '../simulator/simulator-api.ts';

const TIME_SCALES = [1, 2, 5, 10];

export function CarControls({ simulator }: { simulator: SimulatorApi }) {
  const [speedKmh, setSpeedKmh] = useState(50);
  const [isDriving, setIsDriving] = useState(false);
  const [hasJamFailed, setHasJamFailed] = useState(false);
  useEffect(
    () => simulator.setCruiseSpeed(isDriving ? speedKmh : 0),
    [simulator, isDriving, speedKmh],
  );

  return (
    <section>
      <h2>Car</h2>
      <p>Search, or hold the map to drop a pin. Tap Route and Go, then drive.</p>
      <div className="row">
        <button className="primary" onClick={() => setIsDriving(!isDriving)}>
          {isDriving ? 'Stop the car' : 'Drive the route'}
        </button>
        <button onClick={() => void simulator.missNextTurn()}>Miss the next turn</button>
      </div>
      <button
        onClick={() => void simulator.jamRoadAhead().then((isJammed) => setHasJamFailed(!isJammed))}
      >
        Jam the road ahead
      </button>
      {hasJamFailed && <p>Start a drive that has another way to its destination first.</p>}
      <label>
        Speed: {speedKmh} km/h
        <input
          type="range"
          min={10}
          max={150}
          step={5}
          value={speedKmh}
          onChange={(event) => setSpeedKmh(event.target.valueAsNumber)}
        />
      </label>
      <label>
        Time
        <select onChange={(event) => simulator.setTimeScale(Number(event.target.value))}>
          {TIME_SCALES.map((timeScale) => (
            <option key={timeScale} value={timeScale}>
              × {timeScale}
            </option>
          ))}
        </select>
      </label>
      <button onClick={() => simulator.setPosition(simulator.getMapCamera().center)}>
        Put the car at the centre of the map
      </button>
    </section>
  );
}
