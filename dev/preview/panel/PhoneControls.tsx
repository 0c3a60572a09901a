import type { GpsQuality, SimulatorApi } from '../simulator/simulator-api.ts';

export function PhoneControls({ simulator }: { simulator: SimulatorApi }) {
  const switches: Record<string, (isChecked: boolean) => void> = {
    Offline: (isChecked) => simulator.setOnline(!isChecked),
    'App in the background': (isChecked) => simulator.setInForeground(!isChecked),
    'Location denied': (isChecked) =>
      simulator.setLocationAccess({ foregroundPermission: isChecked ? 'denied' : 'granted' }),
  };
  return (
    <section>
      <h2>Phone</h2>
      <label>
        GPS signal
        <select onChange={(event) => simulator.setGpsQuality(event.target.value as GpsQuality)}>
          <option value="good">Good</option>
          <option value="weak">Weak</option>
          <option value="none">None</option>
        </select>
      </label>
      {Object.entries(switches).map(([label, applySwitch]) => (
        <label key={label}>
          {label}
          <input type="checkbox" onChange={(event) => applySwitch(event.target.checked)} />
        </label>
      ))}
      <button onClick={() => simulator.pressBack()}>Press Android’s back button</button>
    </section>
  );
}
