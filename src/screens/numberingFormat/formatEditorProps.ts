import type { NumberFormat } from '../../domain/numbering/numberFormats';

export interface FormatEditorProps {
  /** As typed, so its pattern can be invalid. */
  format: NumberFormat;
  onChange: (changes: Partial<NumberFormat>) => void;
}
