import type { CodeDrawing } from '@minha-luz/core/formats/code-drawings';
import type { Profile } from '@minha-luz/core/profile';
import type { Bill, Unit } from '@minha-luz/core/utility/records';

// Measures are in points, from the top left of an A4 page.

export const LEFT = 32;
export const WIDTH = 531;
export const RIGHT = LEFT + WIDTH;

const GAP = 4;
const PADDING = 8;
const THIRD = (WIDTH - 2 * GAP) / 3;

export const WIDE_COLUMN = { x: LEFT, width: 2 * THIRD + GAP };
export const NARROW_COLUMN = { x: RIGHT - THIRD, width: THIRD };

const INK = '#14201B';
export const MUTED = '#55615C';
export const LINE = '#C3CBC6';
export const WHITE = '#FFFFFF';

const SMALLEST_TYPE = 6.5;

export interface BillContent {
  profile: Profile;
  unit: Unit;
  bill: Bill;
  /** The contract's bills, for the history of consumption. */
  bills: readonly Bill[];
  today: string;
  /** Says what kind of document this is. */
  note: string;
}

export interface Sheet extends BillContent {
  pdf: PDFKit.PDFDocument;
}

interface Place {
  x: number;
  y: number;
  width: number;
}

export interface Box extends Place {
  height: number;
}

interface Type {
  size?: number;
  bold?: boolean;
  colour?: string;
  align?: 'left' | 'center' | 'right';
  lines?: number;
}

const OUTSIDE_WINDOWS_1252 = /[^ -~\u00a0-\u00ff€‘’“”•–—…ŒœŠšŽžŸ]/gu;

/** The fonts that every reader has hold Windows-1252. Other letters lose their marks, or are "?". */
function printable(text: string): string {
  const bare = (letter: string): string => letter.normalize('NFKD').replace(/[\p{M}\p{Cf}]/gu, '');
  return text
    .normalize('NFC')
    .replace(/[^\S\u00a0]+/g, ' ')
    .replace(OUTSIDE_WINDOWS_1252, bare)
    .replace(OUTSIDE_WINDOWS_1252, '?');
}

/** Text never leaves its place: it gets smaller, and at last ends in an ellipsis. */
export function write({ pdf }: Sheet, text: string, { x, y, width }: Place, type: Type = {}): void {
  const { size = 8.5, bold = false, colour = INK, align = 'left', lines = 1 } = type;
  const shown = printable(text);
  pdf.font(bold ? 'Helvetica-Bold' : 'Helvetica').fontSize(size);
  const fittingSize = (0.97 * size * width * lines) / pdf.widthOfString(shown);
  pdf.fontSize(Math.min(size, Math.max(SMALLEST_TYPE, fittingSize))).fillColor(colour);
  const height = (lines + 0.5) * pdf.currentLineHeight(true);
  pdf.text(shown, x, y, { width, height, align, ellipsis: true });
}

/** A line of text within a box, this far below its top. */
export function inside({ x, y, width }: Place, down: number): Place {
  return { x: x + PADDING, y: y + down, width: width - 2 * PADDING };
}

/** A box with a small label at its top. It is outlined unless it has a fill. */
export function drawBox(sheet: Sheet, label: string, box: Box, fill?: string): void {
  const shape = sheet.pdf.roundedRect(box.x, box.y, box.width, box.height, 4);
  if (fill) shape.fill(fill);
  else shape.lineWidth(0.6).stroke(LINE);
  write(sheet, label, inside(box, 7), { size: SMALLEST_TYPE, bold: true, colour: MUTED });
}

/** Labelled values side by side, each in its own box. */
export function drawFields(
  sheet: Sheet,
  fields: Record<string, string>,
  row: Box,
  { size = 10, fill }: { size?: number; fill?: string } = {},
): void {
  const entries = Object.entries(fields);
  const step = (row.width + GAP) / entries.length;
  entries.forEach(([label, value], place) => {
    const box = { ...row, x: row.x + place * step, width: step - GAP };
    drawBox(sheet, label, box, fill);
    write(sheet, value, inside(box, row.height - size - 5), { size, bold: true });
  });
}

export function drawRule({ pdf }: Sheet, { x, y, width }: Place): void {
  pdf.lineWidth(0.5).path(`M${x} ${y}h${width}`).stroke(LINE);
}

/** As vectors, which stay sharp on any printer. */
export function drawCode({ pdf }: Sheet, drawing: CodeDrawing, { x, y, width }: Place): void {
  const scale = width / drawing.width;
  pdf.save().translate(x, y).scale(scale).path(drawing.path).fill('black').restore();
}
