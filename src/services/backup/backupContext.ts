import type { FileSystem } from '../../platform/types';
import type { Storage } from '../storage';

export interface BackupContext extends Storage {
  fileSystem: FileSystem;
}
