import type { Skia } from '../ports/skia';

interface SkiaObject {
  dispose(): void;
}

/** Owns the Skia objects of one operation. Their memory is outside the JavaScript heap. */
export interface SkiaScope {
  readonly skia: Skia;
  /** Returns `object`, and disposes it when the scope ends. */
  track<Tracked extends SkiaObject>(object: Tracked): Tracked;
}

/**
 * Runs the synchronous `operation` and disposes the objects that it tracked. No decoded image outlives
 * the call, so concurrent operations never add up in memory.
 */
export function runWithSkia<Result>(skia: Skia, operation: (scope: SkiaScope) => Result): Result {
  const trackedObjects: SkiaObject[] = [];
  try {
    return operation({
      skia,
      track(object) {
        trackedObjects.push(object);
        return object;
      },
    });
  } finally {
    for (const object of trackedObjects.reverse()) object.dispose();
  }
}
