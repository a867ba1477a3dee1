import { expect, type Page } from '@playwright/test';

/** Selects an option of the preview panel's camera control: a file name in `dev/public/samples`, or a state's label. */
export async function showCameraSample(page: Page, label: string) {
  const panelButton = page.getByRole('button', { name: 'Preview controls' });
  await panelButton.click();
  await page.getByLabel('The camera shows').selectOption(label);
  await panelButton.click();
}

/** Clicks the button that opens the camera, and turns auto capture off. */
export async function openCamera(page: Page, buttonName = 'Scan') {
  await showCameraSample(page, 'An empty desk');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const toggle = page.getByRole('button', { name: /^Auto capture/ });
  if ((await toggle.textContent()) === 'Auto capture on') await toggle.click();
  await expect(toggle).toHaveText('Auto capture off');
}

/** Photographs a sample with the open camera, and waits until the page is in the draft. */
export async function captureSample(page: Page, fileName: string) {
  const counter = page.getByText(/^\d+ of 50 pages$/);
  const pageCount = Number.parseInt(await counter.innerText(), 10);
  await showCameraSample(page, fileName);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(counter).toHaveText(`${pageCount + 1} of 50 pages`);
}

/** Goes from a tab to the page editor, with one page for each of `fileNames`. */
export async function scanSamples(page: Page, fileNames: readonly string[]) {
  await openCamera(page);
  for (const fileName of fileNames) await captureSample(page, fileName);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeHidden();
}

/** Presses a handle of the Crop screen and moves it by `offset`. The caller releases the mouse. */
export async function dragHandle(page: Page, name: string, offset: { x: number; y: number }) {
  const handle = page.getByRole('button', { name });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 10 });
}
