// All that needs the readers and their libraries, behind one import. Split in two, whatever the halves
// shared would move to the web build's common file, which loads at launch.
export { previewImport } from './ImportSheet';
export { previewRestore } from './RestoreSheet';
export { saveCsv } from './saveCsv';
