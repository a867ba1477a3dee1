import { getArea } from '../geometry/quadrilateral';
import type { Quadrilateral, Size } from '../geometry/shapes';
import { getSignedDistance, intersectLines } from './line';
import { getMeanSupport, type SupportedLine } from './line-support';

const MAX_CORNER_COSINE = Math.cos((55 * Math.PI) / 180);
const MIN_OPPOSITE_COSINE = Math.cos((35 * Math.PI) / 180);

export function findBestQuadrilateral(
  lines: readonly SupportedLine[],
  size: Size,
): Quadrilateral | null {
  'worklet';
  const getCosine = (a: SupportedLine, b: SupportedLine): number =>
    Math.abs(a.normalX * b.normalX + a.normalY * b.normalY);
  const crossings = lines.map((line) =>
    lines.map((other) => {
      if (getCosine(line, other) > MAX_CORNER_COSINE) return null;
      const { x, y } = intersectLines(line, other);
      if (Math.abs(x) > size.width * 0.58 || Math.abs(y) > size.height * 0.58) return null;
      return { x, y, position: Math.round(line.normalX * y - line.normalY * x) };
    }),
  );
  const overshootPx = Math.round(Math.max(size.width, size.height) * 0.05);
  const getSupport = (side: number, from: number, to: number): number =>
    getMeanSupport(lines[side]!, crossings[side]![from]!.position, crossings[side]![to]!.position);
  let best: Quadrilateral | null = null;
  let bestScore = 0.24;
  for (let a = 0; a < lines.length; a++) {
    for (let c = a + 1; c < lines.length; c++) {
      if (getCosine(lines[a]!, lines[c]!) < MIN_OPPOSITE_COSINE) continue;
      const links: number[] = [];
      for (let b = a + 1; b < lines.length; b++) {
        const start = crossings[b]![a];
        const end = crossings[b]![c];
        if (
          start &&
          end &&
          Math.abs(start.position - end.position) > 2 * overshootPx &&
          getSupport(b, a, c) > 0.15
        )
          links.push(b);
      }
      for (const b of links) {
        for (const d of links) {
          if (d <= b || getCosine(lines[b]!, lines[d]!) < MIN_OPPOSITE_COSINE) continue;
          const corners: Quadrilateral = [
            crossings[a]![d]!,
            crossings[a]![b]!,
            crossings[c]![b]!,
            crossings[c]![d]!,
          ];
          const areaFraction = Math.abs(getArea(corners)) / (size.width * size.height);
          if (areaFraction < 0.06) continue;
          const center = {
            x: (corners[0].x + corners[2].x) / 2,
            y: (corners[0].y + corners[2].y) / 2,
          };
          const sides = [a, b, c, d];
          let [total, weakest, overshoot, borderCount] = [0, 1, 0, 0];
          for (let index = 0; index < 4; index++) {
            const line = lines[sides[index]!]!;
            const first = crossings[sides[index]!]![sides[(index + 3) % 4]!]!.position;
            const second = crossings[sides[index]!]![sides[(index + 1) % 4]!]!.position;
            const [start, end] = [Math.min(first, second), Math.max(first, second)];
            const support =
              end - start < 2 * overshootPx
                ? -1
                : getMeanSupport(line, start, end) *
                  (getSignedDistance(line, center) > 0 ? 1 : 0.8);
            total += support;
            weakest = Math.min(weakest, support);
            if (line.isBorder) borderCount++;
            else
              overshoot +=
                getMeanSupport(line, start - overshootPx - 2, start - 2) +
                getMeanSupport(line, end + 2, end + 2 + overshootPx);
          }
          const score =
            (0.2 * total + 0.2 * weakest - (0.3 * overshoot) / 4) * areaFraction ** 0.25;
          if (borderCount > 1 || score <= bestScore || (borderCount === 1 && score < 0.36))
            continue;
          best = corners;
          bestScore = score;
        }
      }
    }
  }
  return best;
}
