// Lists what a trip or an alarm holds on the device, to detect leaks.

import type { FakePlatform } from '../fakes/fakePlatform';

export function listActiveResources(platform: FakePlatform): string[] {
  const { notifications } = platform;
  const activityByName = {
    watch: platform.location.watch !== null,
    heartbeat: platform.heartbeat.isRunning,
    timer: platform.clock.timerCount > 0,
    sound: platform.audio.playingToneId !== null,
    vibration: platform.vibration.isVibrating,
    lockScreen: platform.lockScreen.shownTitle !== null,
  };
  return [
    ...Object.entries(activityByName)
      .filter(([, isActive]) => isActive)
      .map(([name]) => name),
    ...notifications.shown.keys(),
    ...notifications.scheduled.keys(),
  ];
}
