export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 50 * 1024 * 1024,
  rows: 50_000,
  cellCharacters: 10_000,
  files: 16,
};

export const FILE_TOO_LARGE_MESSAGE =
  'The file is larger than 10 MB. Remove pictures and unused tabs, or save the sheet as CSV.';
