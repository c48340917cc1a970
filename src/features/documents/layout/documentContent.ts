import type { Markup } from '../../../formats/xml/renderMarkup';

export interface Cell {
  /** A small caption above `text`, as in a form. */
  readonly label?: string;
  readonly text: string;
  /** A small second line. */
  readonly note?: string | null;
  readonly columnSpan?: number;
  /** `alert` is bold and boxed, which a monochrome printer preserves. */
  readonly emphasis?: 'strong' | 'alert';
}

export interface Row {
  readonly cells: readonly (Cell | string)[];
  readonly variant?: 'header' | 'action' | 'total' | 'signature';
}

export interface Column {
  readonly title?: string;
  readonly note?: string;
  /** Relative to the other columns of the table. */
  readonly width: number;
  /** Aligned to the right, and never wrapped inside a number. */
  readonly isNumeric?: boolean;
}

/** It has a header row when a column has a title, and is omitted when it has no rows. */
export interface Table {
  readonly title?: string;
  readonly subtitle?: string;
  readonly hasColumnRules?: boolean;
  readonly columns: readonly Column[];
  readonly rows: readonly Row[];
}

export interface FigureSize {
  readonly width: number;
  readonly height: number;
}

export interface Figure {
  readonly title: string;
  readonly subtitle?: string;
  /** Relative to the other figures of the row. */
  readonly width: number;
  /** Returns SVG elements for a view box of `size`, in which text is 11 units high, as in the screens' charts. */
  readonly renderDrawing: (size: FigureSize) => Markup;
}

export interface FigureRow {
  readonly figures: readonly Figure[];
  readonly heightPx: number;
}

export type Section = Table | FigureRow;

/** The text that every page of a document repeats. */
export interface PageFrame {
  readonly title: string;
  readonly missionName: string;
  readonly registration: string;
  readonly departureDate: string;
  readonly status: string;
  readonly isReleased: boolean;
  readonly footer: string;
  readonly footerAlert: string | null;
}

export interface DocumentContent {
  readonly frame: PageFrame;
  readonly sections: readonly Section[];
}
