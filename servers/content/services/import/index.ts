export * from './import.service';
export * from './sheetDirectory';
export type { SheetFile } from './sheetFiles';
