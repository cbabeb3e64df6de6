import { UserFacingError } from '../errors';

export class InvalidBackupError extends UserFacingError {
  constructor(detail: string) {
    super('This file is not a valid fleet backup', detail);
  }
}

export class NewerBackupError extends UserFacingError {
  constructor(schemaVersion: number) {
    super(
      'Backup made by a newer version',
      `This backup has schema version ${schemaVersion}. Update Quadbay to import it.`,
    );
  }
}

export function createForeignFileError(cause: string): InvalidBackupError {
  return new InvalidBackupError(
    `${cause} Choose a file that was made with Export backup.`,
  );
}
