import * as z from 'zod';
import { calendarDateSchema } from '../dates';
import { createTextInputSchema } from '../input/inputSchemas';
import { isInRange, type NumberRange } from '../input/numberRange';
import {
  parseNumberInput,
  type NumberInputResult,
} from '../input/parseNumberInput';
import { MAX_NOTES_LENGTH } from '../limits';
import {
  DURATION_SECONDS_RANGE,
  ENTRY_KINDS,
  FLIGHT_PACK_RANGE,
  type EntryKind,
  type TimelineEntry,
} from './logEntry';

export interface EntryFormValues {
  droneId: string;
  kind: EntryKind;
  date: string;
  packCount: string;
  duration: string;
  packIds: string[];
  resetsService: boolean;
  note: string;
}

const MINUTES_RANGE: NumberRange = {
  min: 0,
  max: DURATION_SECONDS_RANGE.max / 60,
  unit: 'min',
  unitAliases: ['minutes', 'mins', 'm'],
};

/** Parses minutes ("4", "4,5", "4 min") or minutes and seconds ("4:30") to seconds. */
export function parseDurationInput(text: string): NumberInputResult {
  const [, minutesText = text, secondsText = '0'] =
    /^\s*(\d+):([0-5]\d)\s*$/.exec(text) ?? [];
  const { value: minutes } = parseNumberInput(minutesText, MINUTES_RANGE);
  if (minutes === null) {
    return { value: null };
  }
  const seconds = Math.round((minutes ?? 0) * 60) + Number(secondsText);
  return minutes !== undefined && isInRange(seconds, DURATION_SECONDS_RANGE)
    ? { value: seconds }
    : { error: 'Enter minutes, such as 4 or 4:30, up to 24 hours' };
}

function formatDurationInput(totalSeconds: number | null): string {
  if (totalSeconds === null) {
    return '';
  }
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return seconds === 0
    ? String(minutes)
    : `${minutes}:${String(seconds).padStart(2, '0')}`;
}

export function createEntryFormValues(entry: TimelineEntry): EntryFormValues {
  const { droneId, kind, date, packIds, resetsService, note } = entry;
  return {
    droneId,
    kind,
    date,
    packCount: String(Math.max(entry.packCount, 1)),
    duration: formatDurationInput(entry.durationSeconds),
    packIds,
    resetsService,
    note,
  };
}

type FlightFields = Pick<
  TimelineEntry,
  'packCount' | 'durationSeconds' | 'packIds'
>;

type AddIssue = (field: keyof EntryFormValues, message: string) => void;

function parseFlightFields(
  values: EntryFormValues,
  addIssue: AddIssue,
): FlightFields {
  const packCount = parseNumberInput(values.packCount, FLIGHT_PACK_RANGE);
  const duration = parseDurationInput(values.duration);
  if (!packCount.value) {
    addIssue('packCount', packCount.error ?? 'Enter a number');
  } else if (packCount.value < values.packIds.length) {
    addIssue('packCount', `You chose ${values.packIds.length} packs below`);
  }
  if (duration.error !== undefined) {
    addIssue('duration', duration.error);
  }
  return {
    packCount: packCount.value ?? 0,
    durationSeconds: duration.value ?? null,
    packIds: values.packIds,
  };
}

/** Builds the schema that applies the form to entry. Fields of other kinds are dropped. */
export function createEntryFormSchema(
  entry: TimelineEntry,
): z.ZodType<TimelineEntry, EntryFormValues> {
  return z
    .object({
      droneId: z.string(),
      kind: z.enum(ENTRY_KINDS),
      date: calendarDateSchema,
      packCount: z.string(),
      duration: z.string(),
      packIds: z.array(z.string()),
      resetsService: z.boolean(),
      note: createTextInputSchema(MAX_NOTES_LENGTH, entry.note),
    })
    .transform((values, context) => {
      const { droneId, kind, date, note } = values;
      const addIssue: AddIssue = (field, message) =>
        context.addIssue({ code: 'custom', path: [field], message });
      // An issue in the object schema would skip this step and hide its issues.
      if (droneId === '') {
        addIssue('droneId', 'Choose a drone');
      }
      if (note === '' && (kind === 'note' || kind === 'partChange')) {
        addIssue('note', 'Write a few words');
      }
      const flightFields =
        kind === 'flight'
          ? parseFlightFields(values, addIssue)
          : { packCount: 0, durationSeconds: null, packIds: [] };
      const resetsService = kind === 'repair' && values.resetsService;
      return {
        ...entry,
        ...flightFields,
        droneId,
        kind,
        date,
        note,
        resetsService,
      };
    });
}
