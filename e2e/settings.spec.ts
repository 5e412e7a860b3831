import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

/** Drags a slider between two fractions of its width. */
async function dragSlider(
  app: AppDriver,
  name: string,
  startFraction: number,
  endFraction: number,
) {
  const slider = app.getControl('slider', name);
  await slider.hover();
  const box = await slider.boundingBox();
  if (!box) throw new Error(`The slider "${name}" is not visible.`);
  const { mouse } = app.page;
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width * startFraction, y);
  await mouse.down();
  await mouse.move(box.x + box.width * endFraction, y, { steps: 10 });
  await mouse.up();
}

test('rejects a stop speed that is dragged up to the start speed (acceptance check 4)', async ({
  app,
}) => {
  await app.pressButton('Settings');
  await app.selectOption('Metric');

  await dragSlider(app, 'Start speed', 0.2, 0);
  await dragSlider(app, 'Stop speed', 0.25, 1);

  await expect(app.getText('Stop speed must be below start speed.')).toBeVisible();
  await expect(app.getText(/^\d km\/h$/)).toHaveText(['5 km/h', '4 km/h']);
});
