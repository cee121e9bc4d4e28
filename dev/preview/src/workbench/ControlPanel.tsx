import type { ReactElement } from 'react';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { useStore } from 'zustand';
import { bundledCity } from '@/services/bundledCity';
import { simulator } from '../browser/previewWindow';
import { createSamplePushMessage } from '../simulator/fakePushService';
import { Toggle } from './fields';
import { LocationControls } from './LocationControls';

const { timeZone } = bundledCity.city;
const MAX_EVENT_TEXT_LENGTH = 160;

function setCityTime(localDateTime: string): void {
  if (!localDateTime) return;
  simulator.setState({ clockInstant: fromZonedTime(localDateTime, timeZone).toISOString() });
}

export function ControlPanel({ appWindow }: Readonly<{ appWindow: Window | null }>): ReactElement {
  const { isOnline, clockInstant, events } = useStore(simulator);
  const lastEvent = events.at(-1);
  return (
    <aside>
      <section>
        <h2>Phone</h2>
        <Toggle
          label="Network"
          isOn={isOnline}
          onChange={(isOn) => simulator.setState({ isOnline: isOn })}
        />
        <Toggle
          label="Real clock"
          isOn={clockInstant === null}
          onChange={(isOn) =>
            simulator.setState({ clockInstant: isOn ? null : new Date().toISOString() })
          }
        />
        {clockInstant && (
          <label>
            City time
            <input
              type="datetime-local"
              value={formatInTimeZone(clockInstant, timeZone, "yyyy-MM-dd'T'HH:mm")}
              onChange={({ target }) => setCityTime(target.value)}
            />
          </label>
        )}
        <button onClick={() => simulator.setState({ pushMessage: createSamplePushMessage() })}>
          Send a push message
        </button>
        <button onClick={() => appWindow?.location.assign('/')}>Restart the app</button>
        {lastEvent && (
          <p role="status">
            Last request to the phone: {lastEvent.type}{' '}
            {lastEvent.value.slice(0, MAX_EVENT_TEXT_LENGTH)}
          </p>
        )}
      </section>
      <LocationControls appWindow={appWindow} />
    </aside>
  );
}
