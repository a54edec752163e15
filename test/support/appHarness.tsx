// Renders the real app over a FakePlatform, and operates it by role and label.

import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { App } from '../../src/App';
import type { Coordinates } from '../../src/domain/geo';
import { FakePlatform } from '../fakes/fakePlatform';
import { STOP } from './geography';
import { flushPromises, ServiceHarness } from './serviceHarness';
import { MAP_LABEL, TEST_VIEWS } from './testViews';

type Name = string | RegExp;

/** Runs `action`, then lets the services and React finish reacting to it. */
export async function runAndFlush(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
}

export class AppHarness extends ServiceHarness {
  override startTrip(
    ...args: Parameters<ServiceHarness['startTrip']>
  ): Promise<void> {
    return runAndFlush(() => super.startTrip(...args));
  }

  override emitFix(distanceM: number, accuracyM?: number): Promise<void> {
    return runAndFlush(() => super.emitFix(distanceM, accuracyM));
  }

  override advanceSeconds(durationS: number): Promise<void> {
    return runAndFlush(() => super.advanceSeconds(durationS));
  }

  /** Mounts the UI over the same services, as a new Android activity does. */
  async mountApp(views = TEST_VIEWS): Promise<void> {
    render(<App services={this.services} views={views} />);
    await runAndFlush();
  }

  override killAndRelaunch(downtimeS?: number): Promise<AppHarness> {
    screen.unmount();
    return renderApp({ platform: this.killProcess(downtimeS) });
  }
}

/** Opens the app `distanceM` from STOP, by default as a fresh install. */
export async function renderApp({
  platform = new FakePlatform(),
  distanceM = 5000 as number | null,
  views = TEST_VIEWS,
} = {}): Promise<AppHarness> {
  const app = new AppHarness(platform);
  app.setCurrentDistance(distanceM);
  await app.mountApp(views);
  return app;
}

/** Opens the app on Active Trip, `distanceM` from STOP. */
export async function renderTrip(
  ...[distanceM, changes]: Parameters<ServiceHarness['startTrip']>
): Promise<AppHarness> {
  const app = await renderApp({ distanceM });
  await app.startTrip(distanceM, changes);
  return app;
}

export async function pressControl(role: string, name: Name): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await runAndFlush();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: 'Map' | 'Places' | 'Settings'): Promise<void> {
  return pressControl('tab', name);
}

export function enterText(label: string, text: string): Promise<void> {
  return runAndFlush(() =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  );
}

export function tapMap(
  { lat, lon }: Coordinates = STOP,
  pointName: string | null = null
): Promise<void> {
  const map = screen.getByLabelText(MAP_LABEL);
  return runAndFlush(() => fireEvent(map, 'press', { lat, lon }, pointName));
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}
