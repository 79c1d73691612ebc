import type { Version } from '../records/types';

export const PAPERS = ['ruled', 'grid', 'dotted', 'blank'] as const;
export const NOTE_KINDS = ['notebook', 'pdf'] as const;

export type Paper = (typeof PAPERS)[number];

export interface Folder extends Version {
  id: string;
  name: string;
  parentId: string | null;
}

export interface Note extends Version {
  id: string;
  folderId: string | null;
  kind: (typeof NOTE_KINDS)[number];
  paper: Paper | null;
  title: string;
  pageCount: number;
  /** One JSON text for each page. */
  strokesJson: string[];
  /** The id of the note's `PdfFile`. */
  pdfPath: string | null;
}

/** A record of its own, so that drawing on a PDF never saves or syncs the file again. */
export interface PdfFile extends Version {
  id: string;
  base64: string;
}
