// Puts the preview into a state quickly: it seeds storage, sets the simulated
// conditions directly, and advances the virtual clock only on request.

import { expect, type Locator, type Page } from '@playwright/test';
import type { Controls, useControls } from '../../dev/preview/controls';
import type { Simulation } from '../../dev/preview/simulation';
import { encodeRecord } from '../../src/services/storage/recordCodec';
import type { RecordName } from '../../src/services/storage/recordFormats';
import { getButton, pressButton, startTrip } from '../browser/actions';

declare const preview: { controls: typeof useControls; simulation: Simulation };

const KEYBOARD_HEIGHT_FRACTION = 0.4;

type Records = Partial<Record<RecordName, unknown>>;

export class PreviewDriver {
  readonly phone: Locator;

  constructor(private readonly page: Page) {
    this.phone = page.getByRole('main');
  }

  async launchApp(controls: Partial<Controls> = {}, records: Records = {}) {
    const items = Object.entries(records).map(([name, data]) => [
      `dozeline.${name}`,
      encodeRecord(data),
    ]);
    const state = { showsHouseBanner: true, ...controls };
    items.push(['preview.controls', JSON.stringify({ state, version: 0 })]);
    await this.page.addInitScript(entries => {
      for (const [key, value] of entries) localStorage.setItem(key, value);
    }, items);
    await this.page.goto('/');
    await this.page.evaluate(() => preview.simulation.stop());
  }

  setControls(controls: Partial<Controls>) {
    return this.page.evaluate(
      update => preview.controls.setState(update),
      controls
    );
  }

  advanceSeconds(durationS: number) {
    return this.page.evaluate(
      durationMs => preview.simulation.advance(durationMs),
      durationS * 1000
    );
  }

  pressButton(name: string) {
    return pressButton(this.phone, name);
  }

  /** Uses the keyboard, because on a small screen a banner covers some stops. */
  async pickStop(name = 'Central Station') {
    await getButton(this.phone.getByTestId('map'), name).press('Enter');
    await this.expectText('Your stop');
  }

  async startTrip(label = 'Central Station') {
    await this.pickStop();
    await this.phone.getByLabel('Label').fill(label);
    await startTrip(this.phone);
  }

  /** A browser shows no keyboard, so this takes its height from the window. */
  async reserveKeyboardSpace() {
    const { width, height } = await this.page.evaluate(() => ({
      width: innerWidth,
      height: innerHeight,
    }));
    await this.page.setViewportSize({
      width,
      height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
    });
  }

  scrollToText(text: string) {
    return this.phone
      .getByText(text, { exact: true })
      .evaluate(element => element.scrollIntoView());
  }

  expectText(text: string | RegExp) {
    return expect(this.phone.getByText(text).last()).toBeVisible();
  }

  expectDialog(name: string) {
    return expect(this.phone.getByRole('dialog', { name })).toBeVisible();
  }
}
