export { findIntegrityError } from './integrity';
export * from './parseBackup';
