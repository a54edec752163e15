import {
  EVENT_TYPES,
  expectCalledInOrder,
  flushPromises,
  SYSTEMS,
} from './support/phone';
import { startRide } from './support/ride';

const HIGH_IMPORTANCE = 4;
const LOCATION_OFF_TITLE = "Location is off – your alarm can't work";

async function startAlarm(os, options?) {
  const ride = await startRide(os, options);
  await ride.moveTo(900);
  ride.AlarmAudio.stop.mockClear();
  return ride;
}

function getSound({ notifee }, os, id) {
  return os === 'android'
    ? notifee.getChannelOf(id).sound
    : notifee.displayed.get(id).ios.sound;
}

describe('acceptance check 4: lock screen', () => {
  it('plays, allows the lock screen, then posts full screen on Android', async () => {
    const ride = await startAlarm('android');
    const { setShowWhenLocked } = ride.LockScreenAndroid;
    expect(setShowWhenLocked).toHaveBeenLastCalledWith(true);
    expect(ride.notifee.displayed.get('alarm').android).toHaveProperty(
      'fullScreenAction'
    );
    const { calls, invocationCallOrder } =
      ride.notifee.displayNotification.mock;
    const alarmIndex = calls.findIndex(([{ id }]) => id === 'alarm');
    expectCalledInOrder(ride.AlarmAudio.play, setShowWhenLocked);
    expect(invocationCallOrder[alarmIndex]).toBeGreaterThan(
      setShowWhenLocked.mock.invocationCallOrder.at(-1)
    );
  });

  it('ends the trip and leaves the lock screen on Stop on Android', async () => {
    const ride = await startAlarm('android');
    ride.services.trip.endTrip();
    await flushPromises();
    expect(ride.getTripState()).toBe('ended');
    expect(ride.AlarmAudio.stop).toHaveBeenCalled();
    expect(ride.LockScreenAndroid.setShowWhenLocked).toHaveBeenLastCalledWith(
      false
    );
  });

  it('plays, and schedules the system alarm and a notification on iOS', async () => {
    const ride = await startAlarm('ios');
    expectCalledInOrder(ride.AlarmAudio.play, ride.SystemAlarmIOS.schedule);
    expect(ride.notifee.displayed.has('alarm')).toBe(true);
  });

  it("ends the trip on the system alarm's Stop on iOS", async () => {
    const ride = await startAlarm('ios');
    ride.SystemAlarmIOS.onStop.emit();
    await flushPromises();
    expect(ride.getTripState()).toBe('ended');
    expect(ride.AlarmAudio.stop).toHaveBeenCalled();
  });

  it('keeps the service and the watch through the alarm on Android', async () => {
    const ride = await startAlarm('android');
    await ride.advanceSeconds(30);
    expect(ride.notifee.isServiceRunning).toBe(true);
    expect(ride.RNCGeolocation.stopObserving).not.toHaveBeenCalled();
  });

  it.each(SYSTEMS)(
    "leaves nothing after a notification's Stop on %s",
    async os => {
      const ride = await startAlarm(os);
      await ride.pressStopAction();
      expect(ride.getTripState()).toBe('ended');
      expect(ride.notifee.displayed.size).toBe(0);
      expect(ride.notifee.triggers.size).toBe(0);
      expect(ride.notifee.isServiceRunning).toBe(false);
      expect(ride.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
      expect(ride.Heartbeat.stop).toHaveBeenCalledTimes(1);
      expect(ride.AlarmAudio.stop).toHaveBeenCalledTimes(1);
    }
  );
});

describe.each(SYSTEMS)('acceptance check 11: location off on %s', os => {
  it('warns loudly as soon as the system reports it', async () => {
    const ride = await startRide(os);
    ride.setLocationEnabled(false);
    ride.emitLocationSettingEvent();
    await flushPromises();
    expect(ride.notifee.displayed.get('locationOff').title).toBe(
      LOCATION_OFF_TITLE
    );
    expect(getSound(ride, os, 'locationOff')).toContain('pulse');
  });

  it('warns within 10 s without a system event', async () => {
    const ride = await startRide(os);
    ride.setLocationEnabled(false);
    await ride.advanceSeconds(10);
    expect(ride.notifee.getPosts('locationOff')).toHaveLength(1);
  });

  it('does not warn for the watch error of a tunnel', async () => {
    const ride = await startRide(os);
    ride.emitWatchError(2);
    await ride.advanceSeconds(10);
    expect(ride.notifee.getPosts('locationOff')).toHaveLength(0);
  });
});

describe.each(SYSTEMS)('edge case 7: a killed or frozen app on %s', os => {
  it('sounds the watchdog within 3 minutes', async () => {
    const ride = await startRide(os);
    ride.advanceSystemTime(180);
    expect(getSound(ride, os, 'watchdog')).toContain('pulse');
  });

  it('never sounds the watchdog while tracking continues', async () => {
    const ride = await startRide(os);
    for (let second = 0; second < 300; second += 1) {
      await ride.moveTo(3500);
      expect(ride.notifee.displayed.has('watchdog')).toBe(false);
    }
  });

  it('never sounds the watchdog after Cancel', async () => {
    const ride = await startRide(os);
    ride.services.trip.endTrip();
    await flushPromises();
    ride.advanceSystemTime(600);
    expect(ride.notifee.displayed.size).toBe(0);
  });

  it('never sounds the watchdog after Stop', async () => {
    const ride = await startAlarm(os);
    await ride.pressStopAction();
    ride.advanceSystemTime(600);
    expect(ride.notifee.displayed.size).toBe(0);
  });
});

describe.each(SYSTEMS)('edge case 8: location off, then on, on %s', os => {
  let ride;

  beforeEach(async () => {
    ride = await startRide(os);
    ride.setLocationEnabled(false);
    await ride.advanceSeconds(10);
    ride.setLocationEnabled(true);
    await ride.advanceSeconds(10);
  });

  it('clears the warning', () => {
    expect(ride.notifee.getPosts('locationOff')).toHaveLength(1);
    expect(ride.notifee.displayed.has('locationOff')).toBe(false);
  });

  it('restarts the watch', () => {
    const { startObserving, stopObserving } = ride.RNCGeolocation;
    expect(startObserving).toHaveBeenCalledTimes(2);
    expectCalledInOrder(stopObserving, startObserving);
  });

  it('still rings on arrival', async () => {
    await ride.moveTo(900);
    expect(ride.AlarmAudio.play).toHaveBeenCalledTimes(1);
  });
});

describe.each(SYSTEMS)('edge case 10: input during the alarm on %s', os => {
  it.each(['dismissed', 'press'])(
    'keeps ringing after a %s event',
    async eventName => {
      const ride = await startAlarm(os);
      await ride.emitNotificationEvent(EVENT_TYPES[eventName], 'default');
      await ride.advanceSeconds(5);
      expect(ride.getTripState()).toBe('alarming');
      expect(ride.AlarmAudio.stop).not.toHaveBeenCalled();
    }
  );

  it('keeps Stop on the trip status after the alarm is swiped away', async () => {
    const ride = await startAlarm(os);
    ride.notifee.displayed.delete('alarm');
    await ride.emitNotificationEvent(EVENT_TYPES.dismissed);
    expect(ride.notifee.displayed.has('tripStatus')).toBe(true);
    await ride.pressStopAction();
    expect(ride.getTripState()).toBe('ended');
  });
});

describe('edge case 11: 100 updates, then the trigger', () => {
  async function approachStop(os) {
    const ride = await startRide(os);
    for (let index = 0; index < 100; index += 1) {
      await ride.moveTo(3500 - index * 24);
    }
    const updates = ride.notifee.displayNotification.mock.calls.flat();
    expect(updates.length).toBeGreaterThan(20);
    await ride.moveTo(990);
    return { notifee: ride.notifee, updates };
  }

  it('updates on a silent channel and alarms on its own on Android', async () => {
    const { notifee, updates } = await approachStop('android');
    for (const { android } of updates) {
      expect(android.channelId).toBe('trip-status-v1');
      expect(android.onlyAlertOnce).toBe(true);
    }
    expect(notifee.getChannelOf('tripStatus').sound).toBeUndefined();
    expect(notifee.getChannelOf('alarm')).toMatchObject({
      id: 'alarm-v1',
      importance: HIGH_IMPORTANCE,
    });
  });

  it('updates passively and alarms once, time-sensitively, on iOS', async () => {
    const { notifee, updates } = await approachStop('ios');
    for (const { ios } of updates) {
      expect(ios.interruptionLevel).toBe('passive');
    }
    expect(notifee.getPosts('alarm')).toMatchObject([
      { ios: { interruptionLevel: 'timeSensitive' } },
    ]);
  });
});

describe('edge case 14: the lock-screen permission is denied', () => {
  it('plays and offers Stop in the notification on Android', async () => {
    const ride = await startAlarm('android', {
      beforeLaunch: ({ DeviceStatusAndroid }) =>
        DeviceStatusAndroid.canUseFullScreenIntent.mockResolvedValue(false),
    });
    expect(ride.AlarmAudio.play).toHaveBeenCalledTimes(1);
    expect(ride.notifee.displayed.get('alarm').android.actions).toMatchObject([
      { title: 'Stop' },
    ]);
  });

  it('plays and offers Stop in the notification on iOS', async () => {
    const ride = await startAlarm('ios', {
      beforeLaunch: ({ SystemAlarmIOS }) =>
        SystemAlarmIOS.getAuthorization.mockResolvedValue('denied'),
    });
    const [[category]] = ride.notifee.setNotificationCategories.mock.lastCall;
    expect(ride.AlarmAudio.play).toHaveBeenCalledTimes(1);
    expect(ride.notifee.displayed.get('alarm').ios.categoryId).toBe(
      category.id
    );
  });
});

describe('edge case 18: names appear as typed', () => {
  it.each([
    ['android', '<b>Tom & Jo</b>', '&lt;b&gt;Tom &amp; Jo&lt;/b&gt;'],
    ['android', 'محطة المدينة', 'محطة المدينة'],
    ['android', '👩‍👧 Home', '👩‍👧 Home'],
    ['ios', '<b>Tom & Jo</b>', '<b>Tom & Jo</b>'],
    ['ios', 'محطة المدينة', 'محطة المدينة'],
    ['ios', '👩‍👧 Home', '👩‍👧 Home'],
  ])('on %s passes %s as %s', async (os, label, expected) => {
    const { notifee } = await startAlarm(os, { label });
    expect(notifee.displayed.get('tripStatus').title).toContain(expected);
    expect(notifee.displayed.get('alarm').body).toBe(expected);
  });

  it('leaves the name unescaped in the iOS system alarm and geofence', async () => {
    const label = '<b>Tom & Jo</b>';
    const ride = await startAlarm('ios', { label });
    const { scheduleRegionNotification } = ride.LocationSessionIOS;
    expect(ride.SystemAlarmIOS.schedule.mock.lastCall[0]).toContain(label);
    expect(scheduleRegionNotification.mock.lastCall[1]).toContain(label);
  });
});
