import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Coordinates } from '@rambla/core';
import { bundledCity } from '@/services/bundledCity';
import { simulator } from '../browser/previewWindow';
import type { PhoneSettings } from '../simulator/simulator';
import { NumberField, Toggle } from './fields';
import { WalkToTarget } from './WalkToTarget';

const { center, bounds } = bundledCity.city;
const OUTSIDE_CITY: Coordinates = { lat: bounds.north + 1, lng: center.lng };

/** A user changes these in the system settings, so the app then returns to the foreground. */
function changeSystemSetting(setting: Partial<PhoneSettings>): void {
  simulator.setState({ isInForeground: false });
  simulator.setState({ ...setting, isInForeground: true });
}

export function LocationControls({
  appWindow,
}: Readonly<{ appWindow: Window | null }>): ReactElement {
  const { position, permission, isServiceEnabled, isPrecise, accuracyMeters, headingDegrees } =
    useStore(simulator);
  const moveTo = (newPosition: Coordinates | null): void =>
    simulator.setState({ position: newPosition });

  // A running app never sees a phone gain or lose its compass, so the app is launched again.
  function setHasCompass(hasCompass: boolean): void {
    simulator.setState({ headingDegrees: hasCompass ? 0 : null });
    appWindow?.location.reload();
  }

  return (
    <section>
      <h2>Location</h2>
      <label>
        Permission
        <select
          value={permission}
          onChange={({ target }) =>
            changeSystemSetting({ permission: target.value as PhoneSettings['permission'] })
          }
        >
          <option value="granted">Granted</option>
          <option value="undetermined">Not asked yet</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <Toggle
        label="Location services"
        isOn={isServiceEnabled}
        onChange={(isOn) => changeSystemSetting({ isServiceEnabled: isOn })}
      />
      <Toggle
        label="Precise"
        isOn={isPrecise}
        onChange={(isOn) => changeSystemSetting({ isPrecise: isOn })}
      />
      <Toggle
        label="Signal"
        isOn={position !== null}
        onChange={(isOn) => moveTo(isOn ? center : null)}
      />
      {position && (
        <>
          <NumberField
            label="Latitude"
            step={0.0001}
            value={position.lat}
            onChange={(lat) => moveTo({ ...position, lat })}
          />
          <NumberField
            label="Longitude"
            step={0.0001}
            value={position.lng}
            onChange={(lng) => moveTo({ ...position, lng })}
          />
          <NumberField
            label="Accuracy (m)"
            step={5}
            value={accuracyMeters ?? 0}
            onChange={(meters) => simulator.setState({ accuracyMeters: meters })}
          />
        </>
      )}
      <Toggle label="Compass" isOn={headingDegrees !== null} onChange={setHasCompass} />
      {headingDegrees !== null && (
        <label>
          Heading {Math.round(headingDegrees)}°
          <input
            type="range"
            max={359}
            value={headingDegrees}
            onChange={({ target }) => simulator.setState({ headingDegrees: target.valueAsNumber })}
          />
        </label>
      )}
      <WalkToTarget appWindow={appWindow} />
      <button onClick={() => moveTo(center)}>Go to the city centre</button>
      <button onClick={() => moveTo(OUTSIDE_CITY)}>Leave the city</button>
    </section>
  );
}
