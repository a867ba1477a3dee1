import type { Page } from '@playwright/test';

export function setFreeByteCount(page: Page, byteCount: number) {
  return page.evaluate((value) => {
    window.preview.platform.fileStore.freeByteCount = value;
  }, byteCount);
}
