import { foldText, splitCells } from './fold-text';
import { createPhraseMatcher } from './phrase-matcher';
import { FIELD_LABELS } from './vocabulary/document-words';

type FieldLabelRole = keyof typeof FIELD_LABELS;

/** A label with the two texts that can hold its value. */
interface LabeledValue {
  readonly roles: readonly FieldLabelRole[];
  readonly isAtCellStart: boolean;
  /** Whether "No." or "#" follows the label. */
  readonly hasNumberSign: boolean;
  /** The rest of the label's cell, or the next cell if the label ends its own. */
  readonly textBeside: string;
  readonly textBelow: string;
}

const matchFieldLabels = createPhraseMatcher([FIELD_LABELS]);

/** Returns every field label in `lines`, in reading order. */
export function listLabeledValues(lines: readonly string[]): LabeledValue[] {
  const rows = lines.map(splitCells);
  return rows.flatMap((cells, rowIndex) =>
    cells.flatMap((cell, columnIndex) =>
      matchFieldLabels(foldText(cell)).flatMap(({ roles, end }, index, phrases) => {
        if (roles.length === 0) return [];
        const nextPhrase = phrases[index + 1];
        const labelEnd = nextPhrase?.roles.includes('numberSign') ? nextPhrase.end : end;
        const remainder = cell.slice(labelEnd).replace(/^[\s.:#°]+/, '');
        return {
          roles,
          isAtCellStart: index === 0,
          hasNumberSign: labelEnd > end || /^ ?#/.test(cell.slice(end)),
          textBeside: remainder || (cells[columnIndex + 1] ?? ''),
          textBelow: rows[rowIndex + 1]?.[columnIndex] ?? '',
        };
      }),
    ),
  );
}
