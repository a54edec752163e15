// The banner ad must learn nothing about the passenger.

import { renderApp, tapMap } from '../support/appHarness';
import { TEST_VIEWS } from '../support/testViews';

jest.useFakeTimers();

test('the ad slot receives no props while a position and a stop are known', async () => {
  const AdSlot = jest.fn<null, [object]>(() => null);
  await renderApp({ views: { ...TEST_VIEWS, AdSlot } });

  await tapMap();

  expect(AdSlot).toHaveBeenCalled();
  expect(AdSlot.mock.calls.flatMap(([props]) => Object.keys(props))).toEqual(
    []
  );
});
