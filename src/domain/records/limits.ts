export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  titleLength: 200,
  nameLength: 80,
  capturedTextLength: 20_000,
  backupBytes: 200 * MEGABYTE,
  pdfBytes: 50 * MEGABYTE,
  folderDepth: 20,
  timeOffPeriods: 100,
} as const;
