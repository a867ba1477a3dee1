import type { ReactNode } from 'react';

export function ExpiringSection(): ReactNode {
  return null;
}
