import { groupIntoLines, type TextLine } from './text-lines';

/** In multiples of the text height. */
const MIN_GUTTER_WIDTH = 1;
/** A table has a short label or value on at least one side of its gap. */
const MIN_PROSE_WORD_COUNT = 4;
const MIN_PROSE_LINE_COUNT = 4;

/** Returns the x coordinate just left of each column of `line` that has running text on both sides. */
function listGutters({ words, height }: TextLine): number[] {
  return words.flatMap(({ left }, index) => {
    const isAfterGap = left - (words[index - 1]?.right ?? left) >= height * MIN_GUTTER_WIDTH;
    const hasProse = Math.min(index, words.length - index) >= MIN_PROSE_WORD_COUNT;
    return isAfterGap && hasProse ? left - (height * MIN_GUTTER_WIDTH) / 2 : [];
  });
}

function crossesGutter({ words, height }: TextLine, gutterX: number): boolean {
  const margin = (height * MIN_GUTTER_WIDTH) / 3;
  return words.some(({ left, right }) => left < gutterX + margin && right > gutterX - margin);
}

/** Returns the range of consecutive lines around `lineIndex` that leave `gutterX` blank. */
function findSection(
  lines: readonly TextLine[],
  lineIndex: number,
  gutterX: number,
): { start: number; end: number } {
  const crossings = lines.map((line) => crossesGutter(line, gutterX));
  const end = crossings.indexOf(true, lineIndex);
  return {
    start: crossings.lastIndexOf(true, lineIndex) + 1,
    end: end === -1 ? lines.length : end,
  };
}

/** Rows of figures have many words on both sides too, but few of those words are lowercase. */
function isProse(section: readonly TextLine[]): boolean {
  const proseLineCount = section.filter((line) => listGutters(line).length > 0).length;
  const words = section.flatMap((line) => line.words);
  const lowercaseWordCount = words.filter(({ word }) => /^\p{Ll}/u.test(word.text)).length;
  return (
    proseLineCount >= Math.max(MIN_PROSE_LINE_COUNT, section.length / 3) &&
    lowercaseWordCount > words.length / 2
  );
}

/** Reorders side-by-side columns of running text so that each is read to its end. Tables keep their rows. */
export function separateProseColumns(lines: readonly TextLine[]): readonly TextLine[] {
  let checkedLineCount = 0;
  for (const [lineIndex, line] of lines.entries()) {
    const [gutterX] = listGutters(line);
    if (gutterX === undefined || lineIndex < checkedLineCount) continue;
    const { start, end } = findSection(lines, lineIndex, gutterX);
    const section = lines.slice(start, end);
    checkedLineCount = end;
    if (!isProse(section)) continue;
    const words = section.flatMap((sectionLine) => sectionLine.words);
    return [
      ...lines.slice(0, start),
      ...groupIntoLines(words.filter(({ left }) => left < gutterX)),
      ...separateProseColumns(groupIntoLines(words.filter(({ left }) => left >= gutterX))),
      ...separateProseColumns(lines.slice(end)),
    ];
  }
  return lines;
}
