// The preview's entry point. It passes the fakes to the real app, and renders
// the panel that drives them.

import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Coordinates } from '../src/domain/geo';
import { createServices } from '../src/services/createServices';
import { repairBrowserQuirks } from './browser/quirks';
import { FakeMapTiles } from './map/FakeMapTiles';
import { Panel } from './panel/Panel';
import { useControls } from './preview/controls';
import { FakeAdSlot } from './preview/FakeAdSlot';
import { PreviewPlatform } from './preview/previewPlatform';
import { Simulation } from './preview/simulation';

function getElement<T extends HTMLElement>(selector: string): T {
  const element = document.querySelector<T>(selector);
  if (!element) throw new Error(`Element not found: selector=${selector}`);
  return element;
}

repairBrowserQuirks();

const platform = new PreviewPlatform(getElement('#speaker'));
const simulation = new Simulation(platform, getTrackedDestination);
const services = createServices(platform);

function getTrackedDestination(): Coordinates | null {
  const { status } = services.trip.store.getState();
  return status?.state === 'ended' ? null : status;
}

function resetPreview(): void {
  // A running simulation would write its state again before the page unloads.
  simulation.stop();
  localStorage.clear();
  location.reload();
}

createRoot(getElement('#phone')).render(
  <App
    services={services}
    views={{ MapTiles: FakeMapTiles, AdSlot: FakeAdSlot }}
  />
);
createRoot(getElement('#panel')).render(
  <Panel
    onNotificationStop={() => platform.notifications.pressStop()}
    onReset={resetPreview}
  />
);
void simulation.run();

// The screenshot tests and the browser console drive the fakes through this.
Object.assign(window, { preview: { controls: useControls, simulation } });
