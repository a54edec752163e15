import { BACKGROUND, flushPromises, loadPhone } from './support/phone';

const CONTENT = { title: 'Title', body: 'Body' };
const IMPORTANCE = { low: 2, high: 4 };
const DEFAULT_LIGHTS = 4;
const SET_AND_ALLOW_WHILE_IDLE = 1;

let phone;
let notifee;
let notifications;

function launchPhone(options?) {
  phone = loadPhone('android', options);
  notifee = phone.notifee;
  notifications = phone.platform.notifications;
}

async function showNotification(kind) {
  await notifications.show(kind, CONTENT);
  return notifee.displayed.get(kind).android;
}

describe('options', () => {
  beforeEach(() => launchPhone());

  it('makes the trip status ongoing and alert only once', async () => {
    expect(await showNotification('tripStatus')).toMatchObject({
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    });
  });

  it.each(['tripStatus', 'alarm', 'alarmFallback'])(
    'offers Stop on %s',
    async kind => {
      expect((await showNotification(kind)).actions).toEqual([
        { title: 'Stop', pressAction: { id: 'stop' } },
      ]);
    }
  );

  it('opens the main activity full screen for the alarm', async () => {
    expect((await showNotification('alarm')).fullScreenAction).toEqual({
      id: 'default',
      launchActivity: 'default',
    });
  });

  it('posts the alarm apart from the foreground service', async () => {
    expect((await showNotification('alarm')).asForegroundService).toBe(false);
  });

  it('posts the alarm in the alarm category', async () => {
    expect((await showNotification('alarm')).category).toBe('alarm');
  });

  it('leaves waking the screen to the full-screen action', async () => {
    expect((await showNotification('alarm')).lightUpScreen).toBe(false);
  });

  it('loops the sound of the fallback', async () => {
    expect((await showNotification('alarmFallback')).loopSound).toBe(true);
  });

  it('sets the small icon', async () => {
    expect(await showNotification('locationOff')).toMatchObject({
      smallIcon: 'ic_notification',
    });
  });

  it('opens the app on a tap', async () => {
    expect(await showNotification('locationOff')).toMatchObject({
      pressAction: { launchActivity: 'default' },
    });
  });

  it('escapes the title and the body', async () => {
    await notifications.show('alarm', { title: '<i>', body: '&lt;' });
    expect(notifee.displayed.get('alarm')).toMatchObject({
      title: '&lt;i&gt;',
      body: '&amp;lt;',
    });
  });

  it('schedules the watchdog without the exact alarm permission', async () => {
    await notifications.scheduleWatchdog(CONTENT, 1000);
    expect(notifee.triggers.get('watchdog').trigger.alarmManager).toEqual({
      type: SET_AND_ALLOW_WHILE_IDLE,
    });
  });
});

describe('channels', () => {
  it.each([
    ['tripStatus', 'low', undefined, false],
    ['signalLost', 'low', undefined, false],
    ['alarm', 'high', undefined, false],
    ['alarmFallback', 'high', 'siren', true],
    ['locationOff', 'high', 'pulse', true],
  ])(
    'posts %s with importance=%s sound=%s vibration=%s',
    async (kind, importance, expectedSound, expectedVibration) => {
      launchPhone();
      await showNotification(kind);
      const channel = notifee.getChannelOf(kind);
      expect(channel.importance).toBe(IMPORTANCE[importance]);
      expect(channel.sound).toBe(expectedSound);
      expect(channel.vibration).toBe(expectedVibration);
    }
  );

  it('retries a channel whose creation failed at launch', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    let createChannel;
    launchPhone({
      beforeLaunch({ NotifeeApiModule }) {
        createChannel = NotifeeApiModule.createChannel;
        NotifeeApiModule.createChannel = () => Promise.reject(new Error());
      },
    });
    await flushPromises();
    logError.mockRestore();
    notifee.createChannel = createChannel;
    await showNotification('alarm');
    expect([...notifee.channels.keys()]).toEqual(['alarm-v1']);
  });

  it('creates no channel again when the alarm rings', async () => {
    launchPhone();
    await flushPromises();
    notifee.createChannel.mockClear();
    await showNotification('alarm');
    expect(notifee.createChannel).not.toHaveBeenCalled();
  });
});

describe('Android 7, which has no channels', () => {
  beforeEach(() => launchPhone({ apiLevel: 24 }));

  it('keeps the trip status silent', async () => {
    const options = await showNotification('tripStatus');
    expect(options.defaults).toEqual([DEFAULT_LIGHTS]);
    expect(options.sound).toBeUndefined();
  });

  it('makes a warning loud', async () => {
    expect(await showNotification('locationOff')).toMatchObject({
      importance: IMPORTANCE.high,
      sound: 'pulse',
    });
  });
});

describe('the foreground service', () => {
  beforeEach(() => launchPhone());

  it('runs from showing the trip status until hiding it', async () => {
    await showNotification('tripStatus');
    expect(notifee.isServiceRunning).toBe(true);
    await notifications.hide('tripStatus');
    expect(notifee.isServiceRunning).toBe(false);
  });

  it('is replaced by a plain notification without location permission', async () => {
    phone.revokeLocationPermission();
    const options = await showNotification('tripStatus');
    expect(options.asForegroundService).toBe(false);
  });

  it('does not start in the background with foreground permission only', async () => {
    phone.grantedPermissions.delete(BACKGROUND);
    phone.setAppState('background');
    await showNotification('tripStatus');
    expect(notifee.isServiceRunning).toBe(false);
  });

  it('still updates in the background with foreground permission only', async () => {
    phone.grantedPermissions.delete(BACKGROUND);
    await showNotification('tripStatus');
    phone.setAppState('background');
    const options = await showNotification('tripStatus');
    expect(options.asForegroundService).toBe(true);
  });

  it('checks the permission again after a failed start', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('refused'));
    await expect(showNotification('tripStatus')).rejects.toThrow('refused');
    phone.revokeLocationPermission();
    await showNotification('tripStatus');
    expect(notifee.isServiceRunning).toBe(false);
  });

  it('keeps its task pending until the trip status is hidden', async () => {
    const onTaskEnd = jest.fn();
    await showNotification('tripStatus');
    phone.startServiceTask().then(onTaskEnd);
    await showNotification('tripStatus');
    expect(onTaskEnd).not.toHaveBeenCalled();
    await notifications.hide('tripStatus');
    await flushPromises();
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('ends a task that starts after the service was stopped', async () => {
    await showNotification('tripStatus');
    await notifications.hide('tripStatus');
    await expect(phone.startServiceTask()).resolves.toBeUndefined();
  });
});

it('keeps the background task alive until the Stop listener resolves', async () => {
  launchPhone();
  const onTaskEnd = jest.fn();
  notifications.subscribeToStop(
    () => new Promise(resolve => setTimeout(resolve, 500))
  );
  phone.setAppState('background');
  const task = phone.pressStopAction().then(onTaskEnd);
  await jest.advanceTimersByTimeAsync(499);
  expect(onTaskEnd).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await task;
  expect(onTaskEnd).toHaveBeenCalled();
});
