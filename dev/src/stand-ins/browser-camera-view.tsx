import type { ReactNode } from 'react';

export function BrowserCameraView(): ReactNode {
  return <img alt="" src="/samples/receipt.jpg" />;
}
