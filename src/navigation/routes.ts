import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ResistanceReading } from '../domain/battery/batteryPack';
import type { PackFormValues } from '../domain/battery/packForm';
import type { CliImport } from '../domain/drone/cliChanges';
import type { DroneDraft } from '../domain/drone/droneDraft';
import type { DroneFormValues } from '../domain/drone/droneForm';
import type { DroneSection } from '../domain/drone/labels';
import type { TimelineEntry } from '../domain/logbook/logEntry';
import type { SnapshotSummary } from '../domain/snapshot/snapshot';

export type RootStackParams = {
  Fleet: undefined;
  DroneDetail: { droneId: string };
  /** A droneId that is not stored adds a drone with that id. */
  DroneForm: {
    droneId: string;
    section?: DroneSection;
    draft?: DroneDraft;
    cliImport?: CliImport;
  };
  CliImport: { droneId: string; values: DroneFormValues };
  CompareRates: { droneId: string; otherDroneId: string };
  Snapshots: { droneId: string };
  Snapshot: { snapshotId: string };
  RenameSnapshot: { snapshot: SnapshotSummary };
  CompareSnapshots: { snapshotIds: [string, string] };
  /** A null droneId shows the whole fleet. */
  Logbook: { droneId: string | null };
  EntryForm: { entry: TimelineEntry; isNew: boolean };
  Batteries: undefined;
  PackDetail: { packId: string };
  /** Without a packId, it adds packs. */
  PackForm: { packId?: string; values: PackFormValues };
  ReadingForm: {
    packId: string;
    cellCount: number;
    reading?: ResistanceReading;
  };
  Report: { droneId?: string };
  ReportPreview: { path: string };
  Settings: undefined;
  ImportBackup: { path: string; isPickedFile: boolean };
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
