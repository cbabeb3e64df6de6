import { droneDraftSchema, type DroneDraft } from '../domain/drone/droneDraft';
import {
  preferencesSchema,
  type Preferences,
} from '../domain/preferences/preferences';
import type { Platform } from '../platform/types';
import {
  createBackupService,
  type BackupService,
} from './backup/backupService';
import { createBatteryService, type BatteryService } from './batteryService';
import { createFleetService, type FleetService } from './fleetService';
import { createLogbookService, type LogbookService } from './logbookService';
import { createPhotoPicker, type PhotoPicker } from './photos/photoPicker';
import type { PhotoStore } from './photos/photoStore';
import {
  createReportService,
  type ReportService,
} from './report/reportService';
import { createSnapshotService, type SnapshotService } from './snapshotService';
import { createStorage } from './storage';
import { createStoredValue, type StoredValue } from './storedValue';

export interface Services {
  fleet: FleetService;
  logbook: LogbookService;
  batteries: BatteryService;
  snapshots: SnapshotService;
  backup: BackupService;
  report: ReportService;
  photoStore: PhotoStore;
  photoPicker: PhotoPicker;
  preferences: StoredValue<Preferences>;
  draft: StoredValue<DroneDraft>;
  platform: Platform;
}

export function createServices(platform: Platform): Services {
  const storage = createStorage(platform);
  return {
    fleet: createFleetService(storage),
    logbook: createLogbookService(storage),
    batteries: createBatteryService(storage),
    snapshots: createSnapshotService(platform, storage),
    backup: createBackupService(platform, storage),
    report: createReportService(platform, storage),
    photoStore: storage.photoStore,
    photoPicker: createPhotoPicker(platform, storage.photoStore),
    preferences: createStoredValue(
      platform.keyValueStore,
      'preferences',
      preferencesSchema,
    ),
    draft: createStoredValue(
      platform.keyValueStore,
      'droneDraft',
      droneDraftSchema,
    ),
    platform,
  };
}
