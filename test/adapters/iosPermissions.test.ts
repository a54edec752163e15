import { expectCalledInOrder, loadPhone } from './support/phone';

const NOTIFICATION_STATUSES = { notDetermined: -1, denied: 0, provisional: 2 };

let phone;
let permissions;
let locationSession;

beforeEach(() => {
  phone = loadPhone('ios');
  permissions = phone.platform.permissions;
  locationSession = phone.LocationSessionIOS;
});

describe('the health status', () => {
  it('reports null for the settings that iOS lacks', async () => {
    await expect(permissions.readHealthStatus()).resolves.toEqual({
      locationServicesOn: true,
      locationForeground: true,
      locationAlways: true,
      preciseLocation: true,
      notifications: true,
      fullScreenAllowed: true,
      batteryOptimised: null,
      batterySaverOn: null,
      doNotDisturbOn: null,
      alarmVolume: 0.8,
    });
  });

  it('distinguishes While Using from Always', async () => {
    locationSession.authorization.status = 'whenInUse';
    await expect(permissions.readHealthStatus()).resolves.toMatchObject({
      locationForeground: true,
      locationAlways: false,
    });
  });

  it('reports approximate location', async () => {
    locationSession.authorization.isPrecise = false;
    expect((await permissions.readHealthStatus()).preciseLocation).toBe(false);
  });

  it.each(Object.keys(NOTIFICATION_STATUSES))(
    'reports notifications as off when they are %s',
    async statusName => {
      phone.notifee.authorizationStatus = NOTIFICATION_STATUSES[statusName];
      expect((await permissions.readHealthStatus()).notifications).toBe(false);
    }
  );

  it.each([
    ['unavailable', null],
    ['notDetermined', false],
    ['denied', false],
  ])('maps AlarmKit %s to fullScreenAllowed=%s', async (state, expected) => {
    phone.SystemAlarmIOS.getAuthorization.mockResolvedValue(state);
    const status = await permissions.readHealthStatus();
    expect(status.fullScreenAllowed).toBe(expected);
  });
});

describe('prompts', () => {
  it('requests While Using before Always', async () => {
    locationSession.authorization.status = 'notDetermined';
    await permissions.request('locationAlways');
    expectCalledInOrder(
      locationSession.requestWhenInUse,
      locationSession.requestAlways
    );
  });

  it('requests notifications with sound, and not provisionally', async () => {
    await permissions.request('notifications');
    expect(phone.notifee.requestPermission.mock.calls).toMatchObject([
      [{ alert: true, sound: true, provisional: false }],
    ]);
  });
});

describe('openSettings', () => {
  it('prompts for undetermined location', async () => {
    locationSession.authorization.status = 'notDetermined';
    await permissions.openSettings('locationAlways');
    expect(locationSession.requestWhenInUse).toHaveBeenCalled();
    expect(phone.Linking.openSettings).not.toHaveBeenCalled();
  });

  it('prompts for undetermined notifications', async () => {
    phone.notifee.authorizationStatus = NOTIFICATION_STATUSES.notDetermined;
    await permissions.openSettings('notifications');
    expect(phone.notifee.requestPermission).toHaveBeenCalled();
    expect(phone.Linking.openSettings).not.toHaveBeenCalled();
  });

  it('prompts for undetermined AlarmKit authorization', async () => {
    phone.SystemAlarmIOS.getAuthorization.mockResolvedValue('notDetermined');
    await permissions.openSettings('lockScreenAlarm');
    expect(phone.SystemAlarmIOS.requestAuthorization).toHaveBeenCalled();
    expect(phone.Linking.openSettings).not.toHaveBeenCalled();
  });

  it.each(['locationAlways', 'notifications', 'lockScreenAlarm'])(
    'opens Settings for denied %s',
    async issue => {
      locationSession.authorization.status = 'denied';
      phone.notifee.authorizationStatus = NOTIFICATION_STATUSES.denied;
      phone.SystemAlarmIOS.getAuthorization.mockResolvedValue('denied');
      await permissions.openSettings(issue);
      expect(phone.Linking.openSettings).toHaveBeenCalled();
    }
  );
});
