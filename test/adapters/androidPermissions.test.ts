import { BACKGROUND, COARSE, FINE, loadPhone } from './support/phone';

const DENIED = 0;

let phone;
let permissions;

function launchPhone(apiLevel = 36) {
  phone = loadPhone('android', { apiLevel });
  permissions = phone.platform.permissions;
}

describe('the health status', () => {
  beforeEach(() => launchPhone());

  it('reports a phone without issues', async () => {
    await expect(permissions.readHealthStatus()).resolves.toEqual({
      locationServicesOn: true,
      locationForeground: true,
      locationAlways: true,
      preciseLocation: true,
      notifications: true,
      fullScreenAllowed: true,
      batteryOptimised: false,
      batterySaverOn: false,
      doNotDisturbOn: false,
      alarmVolume: 0.8,
    });
  });

  it('reports an approximate-only grant', async () => {
    phone.grantedPermissions.delete(FINE);
    await expect(permissions.readHealthStatus()).resolves.toMatchObject({
      locationForeground: true,
      preciseLocation: false,
    });
  });

  it('reports disabled notifications', async () => {
    phone.notifee.authorizationStatus = DENIED;
    expect((await permissions.readHealthStatus()).notifications).toBe(false);
  });

  it('reports a blocked alarm channel as disabled notifications', async () => {
    phone.notifee.blockedChannelIds.add('alarm-v1');
    expect((await permissions.readHealthStatus()).notifications).toBe(false);
  });

  it('reports battery optimisation', async () => {
    phone.notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);
    expect((await permissions.readHealthStatus()).batteryOptimised).toBe(true);
  });

  it('reports muted alarms', async () => {
    phone.DeviceStatusAndroid.areAlarmsMuted.mockResolvedValue(true);
    expect((await permissions.readHealthStatus()).doNotDisturbOn).toBe(true);
  });

  it.each([
    [1, true],
    [2, true],
    [3, false],
    [4, true],
  ])('maps power save mode %i to batterySaverOn=%s', async (mode, expected) => {
    phone.DeviceStatusAndroid.getLocationPowerSaveMode.mockResolvedValue(mode);
    const status = await permissions.readHealthStatus();
    expect(status.batterySaverOn).toBe(expected);
  });
});

it.each([
  [28, true],
  [29, false],
])(
  'on API %i reads foreground permission as locationAlways=%s',
  async (apiLevel, expected) => {
    launchPhone(apiLevel);
    phone.grantedPermissions.delete(BACKGROUND);
    const status = await permissions.readHealthStatus();
    expect(status.locationAlways).toBe(expected);
  }
);

describe('prompts', () => {
  it('requests fine and coarse location together', async () => {
    launchPhone();
    await permissions.request('locationForeground');
    expect(phone.PermissionsAndroid.requestMultiple.mock.calls).toEqual([
      [[FINE, COARSE]],
    ]);
  });

  it.each([
    ['locationAlways', 28, []],
    ['locationAlways', 29, [BACKGROUND]],
    ['notifications', 32, []],
    ['notifications', 33, ['android.permission.POST_NOTIFICATIONS']],
  ])('for %s on API %i requests %j', async (permission, apiLevel, expected) => {
    launchPhone(apiLevel);
    await permissions.request(permission);
    expect(phone.PermissionsAndroid.request.mock.calls.flat()).toEqual(
      expected
    );
  });
});

describe('settings pages', () => {
  it.each([
    ['locationServices', 'LOCATION_SOURCE_SETTINGS', false],
    ['lockScreenAlarm', 'MANAGE_APP_USE_FULL_SCREEN_INTENT', true],
    ['doNotDisturb', 'ZEN_MODE_PRIORITY_SETTINGS', false],
    ['alarmVolume', 'SOUND_SETTINGS', false],
    ['batterySaver', 'BATTERY_SAVER_SETTINGS', false],
    ['batteryOptimisation', 'IGNORE_BATTERY_OPTIMIZATION_SETTINGS', false],
  ])('for %s opens %s', async (issue, action, includePackageUri) => {
    launchPhone();
    await permissions.openSettings(issue);
    expect(phone.DeviceStatusAndroid.openSettings).toHaveBeenCalledWith(
      `android.settings.${action}`,
      includePackageUri
    );
  });

  it.each(['locationForeground', 'locationAlways', 'preciseLocation'])(
    "for %s opens the app's page",
    async issue => {
      launchPhone();
      await permissions.openSettings(issue);
      expect(phone.Linking.openSettings).toHaveBeenCalled();
    }
  );

  it("opens the app's page if the phone lacks the specific one", async () => {
    launchPhone();
    phone.DeviceStatusAndroid.openSettings.mockRejectedValue(new Error());
    await permissions.openSettings('batterySaver');
    expect(phone.Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the alarm channel if only it is blocked', async () => {
    launchPhone();
    phone.notifee.blockedChannelIds.add('alarm-v1');
    await permissions.openSettings('notifications');
    expect(phone.notifee.openNotificationSettings).toHaveBeenCalledWith(
      'alarm-v1'
    );
  });

  it('opens the notification page if all notifications are off', async () => {
    launchPhone();
    phone.notifee.authorizationStatus = DENIED;
    await permissions.openSettings('notifications');
    expect(phone.notifee.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  it("opens the app's page for notifications on Android 7", async () => {
    launchPhone(25);
    await permissions.openSettings('notifications');
    expect(phone.Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the notification page for the lock screen below Android 14', async () => {
    launchPhone(33);
    await permissions.openSettings('lockScreenAlarm');
    expect(phone.notifee.openNotificationSettings).toHaveBeenCalled();
  });
});
