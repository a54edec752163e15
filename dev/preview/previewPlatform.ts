// The test fakes, connected to the browser and to the panel's controls.

import { shallow } from 'zustand/shallow';
import type {
  HealthIssue,
  HealthStatus,
  RuntimePermission,
} from '../../src/domain/health';
import type {
  ImmediateNotificationKind,
  NotificationContent,
  NotificationKind,
} from '../../src/platform/notifications';
import { FakeLogger, FakeStorage } from '../../test/fakes/fakeDevice';
import { FakeNotifications } from '../../test/fakes/fakeNotifications';
import { FakePermissions } from '../../test/fakes/fakePermissions';
import { FakePlatform } from '../../test/fakes/fakePlatform';
import { BrowserAudio } from './browserAudio';
import { selectHealthStatus, useControls, type Controls } from './controls';
import { HEALTH_TOGGLES } from './healthToggles';
import { SimulatedReceiver } from './simulatedReceiver';
import { showSystemMessage, useSystemUi } from './systemUi';

class BrowserStorage extends FakeStorage {
  override async getItem(key: string): Promise<string | null> {
    return (await super.getItem(key)) ?? localStorage.getItem(key);
  }

  override async setItem(key: string, value: string): Promise<void> {
    await super.setItem(key, value);
    localStorage.setItem(key, value);
  }
}

class PanelNotifications extends FakeNotifications {
  override async show(
    kind: ImmediateNotificationKind,
    content: NotificationContent
  ): Promise<void> {
    await super.show(kind, content);
    useSystemUi.setState({ notifications: [...this.shown] });
  }

  override async hide(kind: NotificationKind): Promise<void> {
    await super.hide(kind);
    useSystemUi.setState({ notifications: [...this.shown] });
  }
}

class PanelPermissions extends FakePermissions {
  override async readHealthStatus(): Promise<HealthStatus> {
    return selectHealthStatus(useControls.getState());
  }

  override async request(permission: RuntimePermission): Promise<void> {
    if (useControls.getState().grantsPrompts) {
      useControls.setState({ [permission]: true });
    }
  }

  override async openSettings(issue: HealthIssue): Promise<void> {
    showSystemMessage(
      `The app opened system settings. Change “${HEALTH_TOGGLES[issue].label}” below.`
    );
  }
}

class ConsoleLogger extends FakeLogger {
  override logError(message: string): void {
    console.error(message);
  }
}

export class PreviewPlatform extends FakePlatform {
  override readonly audio: BrowserAudio;
  override readonly location: SimulatedReceiver = new SimulatedReceiver(
    this.clock
  );
  override readonly notifications: FakeNotifications = new PanelNotifications(
    this.clock
  );
  override readonly permissions = new PanelPermissions();
  override readonly storage = new BrowserStorage();
  override readonly logger = new ConsoleLogger();

  constructor(speaker: HTMLAudioElement) {
    super();
    this.audio = new BrowserAudio(speaker);
    this.applyControls(useControls.getState());
    useControls.subscribe((controls, previous) => {
      this.applyControls(controls);
      if (
        !shallow(selectHealthStatus(controls), selectHealthStatus(previous))
      ) {
        this.returnFromSystemSettings();
      }
    });
  }

  private applyControls(controls: Controls): void {
    this.storage.failsReads = controls.failsReads;
    this.storage.failsWrites = controls.failsWrites;
    this.connectivity.setOnline(!controls.isOffline);
    this.location.setAvailable(
      controls.locationServicesOn && controls.locationForeground
    );
  }

  private returnFromSystemSettings(): void {
    useSystemUi.setState({ message: null });
    this.lifecycle.setActive(true);
  }
}
