import type { ReactNode } from 'react';

export function CameraControls(): ReactNode {
  return (
    <section>
      <h2>Camera</h2>
    </section>
  );
}
