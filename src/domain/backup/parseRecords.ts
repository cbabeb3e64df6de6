import type * as z from 'zod';
import { InvalidBackupError } from './backupErrors';
import { isJsonObject } from './backupFormat';
import { normalizeEnums, quoteText } from './enumFields';
import type { RecordKind } from './recordKinds';

const BATCH_SIZE = 100;
const FORMAT_EXAMPLES: Record<string, string> = {
  date: '2026-12-31',
  datetime: '2026-12-31T09:30:00Z',
};
const TYPE_LABELS: Record<string, string> = {
  number: 'a number',
  string: 'text',
  boolean: 'true or false',
};

export interface ParseListener {
  onAdjustment(sentence: string): void;
  onBatchParsed(itemCount: number): Promise<void>;
}

/** Words an issue for which its schema has no message. */
function getDefaultMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null) {
    return 'Missing';
  }
  if (issue.code === 'invalid_format' && issue.format in FORMAT_EXAMPLES) {
    return `Must be written like ${FORMAT_EXAMPLES[issue.format]}`;
  }
  if (issue.code === 'invalid_type' && issue.expected in TYPE_LABELS) {
    return `Must be ${TYPE_LABELS[issue.expected]}`;
  }
  return 'Not a valid value';
}

/** Such as "Drone “Fiver”", or "Drone 3" when it has no name. */
function describeItem<Item>(
  { singular, titleField }: RecordKind<Item>,
  value: unknown,
  index: number,
): string {
  const title = titleField && isJsonObject(value) && value[titleField];
  const hasTitle = typeof title === 'string' && title.trim() !== '';
  const noun = singular.charAt(0).toUpperCase() + singular.slice(1);
  return `${noun} ${hasTitle ? quoteText(title) : index + 1}`;
}

function describeIssue<Item>(
  { fieldLabels }: RecordKind<Item>,
  { path, message }: z.core.$ZodIssue,
): string {
  const fieldLabel = fieldLabels?.[String(path.at(-1))] ?? path.join('.');
  return path.length === 0 ? `: ${message}.` : `, ${fieldLabel}: ${message}.`;
}

function parseItem<Item>(
  kind: RecordKind<Item>,
  value: unknown,
  index: number,
  listener: ParseListener,
): Item {
  const input =
    kind.enums && isJsonObject(value)
      ? normalizeEnums(value, kind.enums, sentence =>
          listener.onAdjustment(
            `${describeItem(kind, value, index)}: ${sentence}`,
          ),
        )
      : value;
  const result = kind.schema.safeParse(input, { error: getDefaultMessage });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues as [z.core.$ZodIssue];
  throw new InvalidBackupError(
    describeItem(kind, value, index) + describeIssue(kind, issue),
  );
}

/** Validates one array of a backup file. Rejects at the first invalid or repeated item. */
export async function parseRecords<Item>(
  kind: RecordKind<Item>,
  values: unknown[],
  listener: ParseListener,
): Promise<Item[]> {
  const itemsByKey = new Map<string, Item>();
  for (let start = 0; start < values.length; start += BATCH_SIZE) {
    const batch = values.slice(start, start + BATCH_SIZE);
    batch.forEach((value, offset) => {
      const item = parseItem(kind, value, start + offset, listener);
      const key = kind.getKey(item);
      if (itemsByKey.has(key)) {
        throw new InvalidBackupError(
          `${describeItem(kind, value, start + offset)} has the same id as another ${kind.singular}.`,
        );
      }
      itemsByKey.set(key, item);
    });
    await listener.onBatchParsed(batch.length);
  }
  return [...itemsByKey.values()];
}
