import {
  MAX_INTERVENING_WORD_COUNT,
  parseDateLabel,
  resolveEndField,
  type DateField,
  type DateLabel,
} from './date-labels';
import { getLineDistance, hasRole, type Token } from './date-tokens';

/** Consecutive labels and the consecutive dates that follow them. */
interface Block {
  readonly labels: DateLabel[];
  readonly dates: Token[];
}

type Pair = readonly [label: DateLabel | undefined, date: Token | undefined];

const MAX_LINE_DISTANCE = 3;
/** Bounds the search for the nearest column. */
const MAX_COLUMN_COUNT = 8;

function splitIntoBlocks(tokens: readonly Token[]): Block[] {
  const blocks: Block[] = [];
  let block: Block | undefined;
  let previousToken: Token | undefined;
  for (const token of tokens) {
    const label = parseDateLabel(tokens, token);
    if (label === null && token.date === undefined) continue;
    const isDistant = getLineDistance(previousToken ?? token, token) > MAX_LINE_DISTANCE;
    if (block === undefined || isDistant || (label !== null && block.dates.length > 0)) {
      block = { labels: [], dates: [] };
      blocks.push(block);
    }
    previousToken = token;
    if (label === null) {
      block.dates.push(token);
      continue;
    }
    // A label that is repeated in another language counts once.
    const previousLabel = block.labels.at(-1);
    const isSameColumn = previousLabel?.token.cell.columnIndex === token.cell.columnIndex;
    if (isSameColumn && previousLabel.field === label.field) block.labels.pop();
    block.labels.push(label);
  }
  return blocks;
}

/** Rejects a label and a date that running text separates. Words in other cells do not count. */
function isWithinReach(label: Token, date: Token): boolean {
  const tokenCount = date.index - label.index - 1;
  if (tokenCount > 0 && label.sentenceIndex !== date.sentenceIndex) return false;
  if (label.cell === date.cell) return tokenCount <= MAX_INTERVENING_WORD_COUNT;
  const trailingWordCount = label.cell.lastTokenIndex - label.index;
  const leadingWordCount = date.index - date.cell.firstTokenIndex;
  const isInSentence = /[a-z] $/.test(date.precedingText);
  if (leadingWordCount > 0 && (isInSentence || getLineDistance(label, date) > 1)) return false;
  return trailingWordCount + leadingWordCount <= MAX_INTERVENING_WORD_COUNT;
}

/** Orders tokens by their horizontal distance from `target`: in cells first, then in characters. */
function compareColumns(target: Token, first: Token, second: Token): number {
  const getCellDistance = ({ cell }: Token): number =>
    Math.abs(cell.columnIndex - target.cell.columnIndex);
  const getCharacterDistance = ({ start, cell }: Token): number =>
    Math.abs(start - cell.lineStart - (target.start - target.cell.lineStart));
  return (
    getCellDistance(first) - getCellDistance(second) ||
    getCharacterDistance(first) - getCharacterDistance(second)
  );
}

/** Pairs a row of labels with the row of dates below it. */
function pairRows(labels: DateLabel[], dates: Token[]): Pair[] {
  if (labels.length === dates.length) return labels.map((label, index) => [label, dates[index]]);
  if (Math.min(labels.length, dates.length) > MAX_COLUMN_COUNT) return [];
  if (labels.length < dates.length) {
    return labels.map((label) => [
      label,
      [...dates].sort((first, second) => compareColumns(label.token, first, second))[0],
    ]);
  }
  return dates.map((date) => [
    [...labels].sort((first, second) => compareColumns(date, first.token, second.token))[0],
    date,
  ]);
}

function pairBlock({ labels, dates }: Block): Pair[] {
  const lastLabel = labels.at(-1);
  const [firstDate] = dates;
  if (lastLabel === undefined || firstDate === undefined) return [];
  if (!isWithinReach(lastLabel.token, firstDate)) return [];

  const labelRow = labels.filter(({ token }) => getLineDistance(token, lastLabel.token) === 0);
  const dateRow = dates.filter((date) => getLineDistance(date, firstDate) === 0);
  if (getLineDistance(lastLabel.token, firstDate) > 0) {
    return labels.length === dates.length ? pairRows(labels, dates) : pairRows(labelRow, dateRow);
  }
  const isFlattenedTable =
    labelRow.length === dateRow.length &&
    dateRow.every((date, index) => date.index === firstDate.index + index);
  return isFlattenedTable ? pairRows(labelRow, dateRow) : [[lastLabel, firstDate]];
}

/** Pairs labels that have no date after them with the dates directly before them. */
function pairCaptions({ labels, dates }: Block, previousBlock: Block | undefined): Pair[] {
  const captionedDates = previousBlock?.dates.slice(-labels.length) ?? [];
  if (dates.length > 0 || captionedDates.length !== labels.length) return [];
  return pairRows(labels, captionedDates).filter(
    ([label, date]) =>
      label !== undefined &&
      date?.index === label.token.index - labels.length &&
      date.index === date.cell.firstTokenIndex &&
      label.token.index === label.token.cell.lastTokenIndex,
  );
}

/** Returns the first date of the range that `date` ends, as in "1 May 2026 - 30 April 2027". */
function findRangeStart(tokens: readonly Token[], date: Token): Token | undefined {
  const previousToken = tokens[date.index - 1];
  const hasConnectorWord = hasRole(previousToken, 'connector', 'end');
  const rangeStart = hasConnectorWord ? tokens[date.index - 2] : previousToken;
  const isRange = hasConnectorWord || /^[^\n]{0,20}[-~]/.test(date.precedingText);
  return isRange && rangeStart?.date !== undefined ? rangeStart : undefined;
}

/** Returns the meaning of each date that has a label beside, above or below it, or is part of a range. */
export function assignDateFields(tokens: readonly Token[]): Map<Token, DateField> {
  const fieldsByDate = new Map<Token, DateField>();
  const blocks = splitIntoBlocks(tokens);
  const pairs = blocks.flatMap((block, index) => [
    ...pairBlock(block),
    ...pairCaptions(block, blocks[index - 1]),
  ]);
  for (const [label, date] of pairs) {
    if (label && date && !fieldsByDate.has(date)) fieldsByDate.set(date, label.field);
  }
  for (const token of tokens) {
    const rangeStart = token.date && findRangeStart(tokens, token);
    if (rangeStart === undefined) continue;
    const field = resolveEndField(tokens, token);
    fieldsByDate.set(token, field);
    fieldsByDate.set(rangeStart, field === 'unrelated' ? field : 'start');
  }
  return fieldsByDate;
}
