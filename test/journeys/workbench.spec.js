import { expect, test } from './support/journey.js';

const LAPTOP = { width: 1366, height: 700 };

test('the preview fits a whole tablet beside its panel, whose switch takes it offline', async ({
  page,
  world,
}) => {
  await page.setViewportSize(LAPTOP);
  await page.goto(new URL(world.appUrl).origin);
  const frame = page.getByTitle('Kushal');
  const app = frame.contentFrame();

  await page.getByLabel('Size').selectOption('Tablet, 1280');
  await expect(app.locator('html')).toHaveJSProperty('clientWidth', 1280);
  await expect(frame).toBeInViewport({ ratio: 0.99 });

  await page.getByRole('switch', { name: 'Offline' }).check();
  await expect(app.getByText("You're offline").first()).toBeVisible();
});
