/** A `PdfPage` fills its parent, which has the page's shape. */
export interface PdfPageProps {
  /** A PDF of one page. */
  bytes: Uint8Array;
  onFailure(error: unknown): void;
}
