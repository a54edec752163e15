import { loadPhone } from './support/phone';

const CONTENT = { title: 'Title', body: 'Body' };

let phone;
let notifications;

beforeEach(() => {
  phone = loadPhone('ios');
  notifications = phone.platform.notifications;
});

async function showNotification(kind) {
  await notifications.show(kind, CONTENT);
  return phone.notifee.displayed.get(kind).ios;
}

it.each(['tripStatus', 'signalLost'])('keeps %s silent', async kind => {
  const options = await showNotification(kind);
  expect(options.sound).toBeUndefined();
  expect(options).toMatchObject({
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { banner: false, sound: false },
  });
});

it.each([
  ['alarm', 'chime.wav'],
  ['alarmFallback', 'siren.wav'],
  ['locationOff', 'pulse.wav'],
])('makes %s time-sensitive and plays %s', async (kind, sound) => {
  expect(await showNotification(kind)).toMatchObject({
    interruptionLevel: 'timeSensitive',
    sound,
  });
});

it('leaves the alarm to the Alarm screen in the foreground', async () => {
  expect(await showNotification('alarm')).toMatchObject({
    foregroundPresentationOptions: { banner: false, sound: false },
  });
});

it('sounds the fallback in the foreground too', async () => {
  expect(await showNotification('alarmFallback')).toMatchObject({
    foregroundPresentationOptions: { sound: true },
  });
});

it.each(['tripStatus', 'alarm', 'alarmFallback'])(
  'offers a Stop on %s that needs no unlocking',
  async kind => {
    const { categoryId } = await showNotification(kind);
    expect(phone.notifee.setNotificationCategories).toHaveBeenCalledWith([
      { id: categoryId, actions: [{ id: 'stop', title: 'Stop' }] },
    ]);
  }
);

it('registers the geofence for its region', async () => {
  const region = { lat: 1, lon: 2, radiusM: 500 };
  await notifications.scheduleGeofence(CONTENT, region);
  expect(
    phone.LocationSessionIOS.scheduleRegionNotification
  ).toHaveBeenCalledWith('Title', 'Body', 'siren.wav', 1, 2, 500);
});

it('cancels the geofence', async () => {
  await notifications.hide('geofence');
  expect(phone.LocationSessionIOS.cancelRegionNotification).toHaveBeenCalled();
});
