// The Alarm screen: what can and cannot dismiss it, and the backup variant.

import { screen, userEvent } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  queryButton,
  renderTrip,
  runAndFlush,
  tapMap,
  type AppHarness,
} from '../support/appHarness';
import { installBackButton } from '../support/backButton';

jest.useFakeTimers();

function expectRingingWithStop(app: AppHarness) {
  expect(app.isSoundPlaying).toBe(true);
  expect(queryButton('Stop')).toBeOnTheScreen();
}

async function renderAlarm() {
  const app = await renderTrip(2000);
  await app.emitFix(900);
  return app;
}

describe('edge case 10: the alarm continues, with Stop in reach,', () => {
  test('after Back', async () => {
    const pressBack = installBackButton();
    const app = await renderAlarm();

    expect(await pressBack()).toBe(true);

    expectRingingWithStop(app);
  });

  test('after a touch outside Stop', async () => {
    const app = await renderAlarm();

    await userEvent.press(screen.getByText("You're nearly there"));

    expectRingingWithStop(app);
  });
});

describe('Stop is the only button when the alarm interrupts', () => {
  function listButtonLabels() {
    return screen
      .getAllByRole('button')
      .map(
        button => button.props.accessibilityLabel ?? button.props['aria-label']
      );
  }

  test('the cancel dialog', async () => {
    const app = await renderTrip(2000);
    await pressButton('Cancel trip');

    await app.emitFix(900);

    expect(listButtonLabels()).toEqual(['Stop']);
  });

  test('a question about the Trip Setup form', async () => {
    const app = await renderTrip(2000);
    await pressButton('Minimise trip');
    await tapMap();
    await enterText('Label', 'Harbour');
    await pressButton('Close');

    await app.emitFix(900);

    expect(listButtonLabels()).toEqual(['Stop']);
  });

  test('a failed write', async () => {
    const app = await renderTrip(2000);
    app.platform.storage.failsWrites = true;

    await app.emitFix(900);

    expect(listButtonLabels()).toEqual(['Stop']);
  });
});

describe('after an alarm interrupts a question about the Trip Setup form', () => {
  async function interruptQuestion() {
    const app = await renderTrip(2000);
    await pressButton('Minimise trip');
    await tapMap();
    await enterText('Label', 'Harbour');
    await pressButton('Close');
    await app.emitFix(900);
    await pressButton('Stop');
  }

  test('the question is withdrawn', async () => {
    await interruptQuestion();

    expect(queryButton('Discard')).toBeNull();
  });

  test('the typed label is kept', async () => {
    await interruptQuestion();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Harbour');
  });
});

test('edge case 17: the alarm outlasts the test alarm that it interrupts', async () => {
  const app = await renderTrip(2000);
  await pressButton('Minimise trip');
  await openTab('Settings');
  await pressButton('Test alarm');

  await app.emitFix(900);
  await app.advanceSeconds(15);

  expect(screen.getByText("You're nearly there")).toBeOnTheScreen();
  expectRingingWithStop(app);
});

test("the notification's Stop action returns to the map", async () => {
  const app = await renderAlarm();

  await runAndFlush(() => app.platform.notifications.pressStop());

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

describe('the backup alarm', () => {
  const SNOOZE_LABEL = 'Not there yet, keep tracking';

  async function renderBackupAlarm() {
    const app = await renderTrip(1200);
    await app.advanceSeconds(300);
    return app;
  }

  test('says that it is an estimate', async () => {
    const app = await renderBackupAlarm();

    expect(screen.getByText('You may be nearly there')).toBeOnTheScreen();
    expect(screen.getByText(/You were 1\.2 km away/)).toBeOnTheScreen();
    expectRingingWithStop(app);
  });

  test('returns to Active Trip, silent, on "keep tracking"', async () => {
    const app = await renderBackupAlarm();

    await pressButton(SNOOZE_LABEL);

    expect(queryButton('Cancel trip')).toBeOnTheScreen();
    expect(app.isSoundPlaying).toBe(false);
  });

  test('becomes the normal alarm on a real arrival', async () => {
    const app = await renderBackupAlarm();

    await app.emitFix(900);

    expect(screen.getByText("You're nearly there")).toBeOnTheScreen();
    expect(queryButton(SNOOZE_LABEL)).toBeNull();
  });
});
