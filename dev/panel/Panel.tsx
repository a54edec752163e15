// The controls beside the phone frame. In a narrow window a toggle opens them.

import type { ReactElement } from 'react';
import { START_POINT } from '../map/network';
import { createToggle, HEALTH_TOGGLES } from '../preview/healthToggles';
import { useSystemUi } from '../preview/systemUi';
import { worldStore } from '../preview/world';
import { Checkbox, NumberSelect } from './Fields';
import { NotificationList } from './NotificationList';

const SPEED_UPS = { '1×': 1, '10×': 10, '30×': 30, '60×': 60 };
const ACCURACIES_M = { '8 m': 8, '60 m': 60, '200 m': 200, '900 m': 900 };

const TOGGLE_GROUPS = {
  Conditions: [
    createToggle('Tunnel', 'isInTunnel'),
    HEALTH_TOGGLES.locationServices,
    createToggle('Offline', 'isOffline'),
    HEALTH_TOGGLES.alarmVolume,
    HEALTH_TOGGLES.doNotDisturb,
    HEALTH_TOGGLES.batterySaver,
    HEALTH_TOGGLES.batteryOptimisation,
    createToggle('House banner', 'showsHouseBanner'),
  ],
  Permissions: [
    HEALTH_TOGGLES.locationForeground,
    HEALTH_TOGGLES.locationAlways,
    HEALTH_TOGGLES.preciseLocation,
    HEALTH_TOGGLES.notifications,
    HEALTH_TOGGLES.lockScreenAlarm,
    createToggle('Grant prompts', 'grantsPrompts'),
  ],
  Faults: [
    createToggle('Writes fail', 'failsWrites'),
    createToggle('Reads fail', 'failsReads'),
    createToggle('Map crashes', 'crashesMap'),
  ],
};

interface PanelProps {
  onNotificationStop: () => void;
  onReset: () => void;
}

export function Panel({
  onNotificationStop,
  onReset,
}: PanelProps): ReactElement {
  const isOpen = useSystemUi(systemUi => systemUi.isPanelOpen);
  const message = useSystemUi(systemUi => systemUi.message);

  return (
    <>
      <button
        id="panel-toggle"
        aria-label="Simulator"
        aria-expanded={isOpen}
        onClick={() => useSystemUi.setState({ isPanelOpen: !isOpen })}
      >
        {isOpen ? '›' : '‹'}
      </button>
      <aside aria-label="Simulator" data-open={isOpen}>
        <header>
          <h1>Simulator</h1>
          <p>
            Start a trip and the vehicle rides there. Esc is Back, and reload
            kills the app.
          </p>
        </header>
        {message && <output>{message}</output>}
        <fieldset>
          <legend>Ride</legend>
          <Checkbox {...createToggle('Ride to the pin', 'isRiding')} />
          <button
            onClick={() => worldStore.setState({ position: START_POINT })}
          >
            Return to start
          </button>
          <NumberSelect label="Speed-up" name="speedUp" options={SPEED_UPS} />
          <NumberSelect label="GPS ±" name="accuracyM" options={ACCURACIES_M} />
        </fieldset>
        {Object.entries(TOGGLE_GROUPS).map(([title, toggles]) => (
          <fieldset key={title}>
            <legend>{title}</legend>
            {toggles.map(toggle => (
              <Checkbox key={toggle.label} {...toggle} />
            ))}
          </fieldset>
        ))}
        <button onClick={onReset}>Reset to a fresh install</button>
        <NotificationList onStop={onNotificationStop} />
      </aside>
    </>
  );
}
