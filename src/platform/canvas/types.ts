import type { ReactNode } from 'react';
import type { Pen } from '@/domain/notes/page';
import type { Paper } from '@/domain/notes/records';
import type { Stroke, StrokeChange } from '@/domain/notes/strokes';
import type { Tool } from '@/domain/notes/touches';

export interface InkCanvasProps {
  /** What a screen reader says. */
  label: string;
  pageHeight: number;
  strokes: readonly Stroke[];
  /** With none, the page is only read. */
  tool: Tool | null;
  pen: Pen;
  paper?: Paper | null;
  /** Fills the page, under the ink. */
  backdrop?: ReactNode;
  /** Called when the pen or eraser is lifted. With no tool, a try at writing gives an empty change. */
  onChange(change: StrokeChange): void;
}
