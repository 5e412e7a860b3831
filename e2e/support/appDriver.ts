import { expect, type Locator, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the app and the simulator's controls in the browser preview, as a person would. */
export class AppDriver {
  readonly simulator: Locator;

  constructor(readonly page: Page) {
    this.simulator = page.getByTestId('simulator');
  }

  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Visible text of the screen in front. Screens behind it stay mounted but are hidden. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(exposedElements)
      .filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async swipeLeft(target: Locator): Promise<void> {
    const box = await target.boundingBox();
    if (!box) throw new Error('The swipe target is not visible.');
    const { mouse } = this.page;
    await mouse.move(box.x + 120, box.y);
    await mouse.down();
    await mouse.move(box.x, box.y, { steps: 10 });
    await mouse.up();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async openRunDetail(runName: string | RegExp): Promise<void> {
    await this.openTab('Runs');
    await this.getText(runName).click();
    await expect(this.getControl('button', 'Compare')).toBeVisible();
  }

  /** Presses the button that opens a file chooser, and picks a file with this content. */
  async pickFile(buttonName: string, name: string, text: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  async armRecorder(): Promise<void> {
    await this.pressButton('Always');
    await this.pressButton('Arm');
    await expect(this.getText('Ready. Start riding.')).toBeVisible();
  }

  /** Rides the simulator's next descent in Auto Stop mode, and ends on Run Detail. */
  async recordRun(): Promise<void> {
    await this.armRecorder();
    await this.pressButton('100×');
    await this.pressButton('Ride');
    await expect(this.getControl('button', 'Compare')).toBeVisible({ timeout: 60_000 });
  }

  async relaunchApp(
    buttonName: 'Relaunch now' | 'Relaunch in 10 min' = 'Relaunch now',
  ): Promise<void> {
    const load = this.page.waitForEvent('load');
    await this.pressButton(buttonName);
    await load;
    await expect(this.getControl('tab', 'Record')).toBeVisible();
  }
}
