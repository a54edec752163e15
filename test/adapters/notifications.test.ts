import {
  EVENT_TYPES,
  flushPromises,
  loadPhone,
  SYSTEMS,
} from './support/phone';

const CONTENT = { title: 'Title', body: 'Body' };

describe.each(SYSTEMS)('notifications on %s', os => {
  let phone;
  let notifee;
  let notifications;

  beforeEach(() => {
    phone = loadPhone(os);
    notifee = phone.notifee;
    notifications = phone.platform.notifications;
  });

  it('replaces the previous notification of a kind', async () => {
    await notifications.show('tripStatus', CONTENT);
    await notifications.show('tripStatus', { ...CONTENT, title: 'Second' });
    expect([...notifee.displayed.values()]).toMatchObject([
      { title: 'Second' },
    ]);
  });

  it('removes a notification only after its slow update', async () => {
    const display = notifee.displayNotification.getMockImplementation();
    notifee.displayNotification.mockImplementationOnce(async notification => {
      await new Promise(resolve => setTimeout(resolve, 500));
      await display(notification);
    });
    notifications.show('tripStatus', CONTENT);
    notifications.hide('tripStatus');
    await jest.advanceTimersByTimeAsync(500);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    expect(notifee.displayed.size).toBe(0);
    expect(notifee.isServiceRunning).toBe(false);
  });

  it('posts the alarm while a call of another kind hangs', async () => {
    notifee.displayNotification.mockReturnValueOnce(new Promise(() => {}));
    notifications.show('tripStatus', CONTENT);
    await flushPromises();
    await notifications.show('alarm', CONTENT);
    expect([...notifee.displayed.keys()]).toEqual(['alarm']);
  });

  it('rejects a failed call and still runs the next one', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('refused'));
    const first = notifications.show('alarm', CONTENT);
    const second = notifications.show('alarm', CONTENT);
    await expect(first).rejects.toThrow('refused');
    await second;
    expect(notifee.displayed.has('alarm')).toBe(true);
  });

  it('postpones a pending watchdog', async () => {
    await notifications.scheduleWatchdog(CONTENT, 180_000);
    jest.advanceTimersByTime(60_000);
    await notifications.scheduleWatchdog(CONTENT, 180_000);
    expect([...notifee.triggers.values()]).toMatchObject([
      { trigger: { timestamp: Date.now() + 180_000 } },
    ]);
  });

  it('removes a delivered watchdog when it schedules the next', async () => {
    await notifications.scheduleWatchdog(CONTENT, 1000);
    jest.advanceTimersByTime(1000);
    notifee.deliverDueTriggers();
    await notifications.scheduleWatchdog(CONTENT, 1000);
    expect(notifee.displayed.has('watchdog')).toBe(false);
    expect(notifee.triggers.has('watchdog')).toBe(true);
  });

  it('cancels a watchdog that is still being scheduled', async () => {
    await Promise.all([
      notifications.scheduleWatchdog(CONTENT, 1000),
      notifications.hide('watchdog'),
    ]);
    expect(notifee.triggers.size).toBe(0);
  });

  it.each(['active', 'background'])('reports Stop while %s', async state => {
    const listener = jest.fn();
    notifications.subscribeToStop(listener);
    phone.setAppState(state);
    await phone.pressStopAction();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each(['dismissed', 'press', 'delivered'])(
    'does not report a %s event as Stop',
    async eventName => {
      const listener = jest.fn();
      notifications.subscribeToStop(listener);
      await phone.emitNotificationEvent(EVENT_TYPES[eventName], 'default');
      expect(listener).not.toHaveBeenCalled();
    }
  );

  it('does not report Stop to a removed listener', async () => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToStop(listener);
    unsubscribe();
    await phone.pressStopAction();
    expect(listener).not.toHaveBeenCalled();
  });
});
