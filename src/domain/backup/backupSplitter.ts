import { createForeignFileError } from './backupErrors';
import { assertWithinLimit } from './backupLimits';

const STRUCTURAL_PATTERN = /["{}[\]:,]/g;
/** Skips white space and the bytes of a UTF-8 byte order mark. */
const OUTSIDE_ROOT_PATTERN = /[^ \t\r\n\xEF\xBB\xBF]/g;
/** Longer than "photos", "drones" and "base64" with every character escaped. */
const MAX_KEY_LENGTH = 40;
/** Base64 takes 4/3 characters per byte, and escapes such as \/ add to that. */
const MAX_CHARACTERS_PER_PHOTO_BYTE = 2;

const ROOT_DEPTH = 1;
const ITEM_DEPTH = 3;

export interface SplitChunk {
  /** The chunk, with each photo's data replaced by the photo's index in the file. */
  text: string;
  /** The data of the photos that end in this chunk, with its JSON escapes. */
  photos: string[];
}

/** Whether an odd number of backslashes lies between startIndex and index, directly before index. */
function isEscaped(chunk: string, startIndex: number, index: number): boolean {
  let runStart = index;
  while (runStart > startIndex && chunk[runStart - 1] === '\\') {
    runStart -= 1;
  }
  return (index - runStart) % 2 === 1;
}

/** Returns chunk.length when the string continues in the next chunk. */
function findClosingQuote(chunk: string, startIndex: number): number {
  let index = chunk.indexOf('"', startIndex);
  while (index !== -1 && isEscaped(chunk, startIndex, index)) {
    index = chunk.indexOf('"', index + 1);
  }
  return index === -1 ? chunk.length : index;
}

/** Resolves the escapes of a JSON string's content. Returns null when they are malformed. */
export function unescapeJsonString(content: string): string | null {
  try {
    return JSON.parse(`"${content}"`);
  } catch {
    return null;
  }
}

/**
 * Takes the values of photos[].base64 out of a backup file as it is read, so that
 * JSON.parse gets only the rest. It enforces the limits on the way, and leaves
 * syntax errors to JSON.parse. It crosses strings with indexOf, because a loop over
 * their characters is too slow without a JIT.
 */
export class BackupSplitter {
  private depth = 0;
  /** The root object's current key, and the number of items under it so far. */
  private rootKey: string | null = null;
  private itemCount = 0;
  private followsPhotoKey = false;
  private openString: 'text' | 'photo' | null = null;
  /** Of the open or the last string: all of a photo, or enough of any text to compare keys. */
  private content = '';
  /** Whether the previous chunk ended between a backslash and the character that it escapes. */
  private hasOpenEscape = false;
  private photoCount = 0;
  private textByteCount = 0;

  /** chunk holds the next bytes of the file, one per character. */
  splitChunk(chunk: string): SplitChunk {
    const output: SplitChunk = { text: '', photos: [] };
    let copyStart = 0;
    let position = 0;
    while (position < chunk.length) {
      if (this.openString === null) {
        position = this.readStructure(chunk, position);
        continue;
      }
      const endIndex = this.readString(chunk, position);
      if (this.openString === 'photo') {
        output.text += this.countText(chunk.slice(copyStart, position));
        copyStart = endIndex;
      }
      if (endIndex < chunk.length) {
        this.closeString(output);
      }
      position = endIndex + 1;
    }
    output.text += this.countText(chunk.slice(copyStart));
    return output;
  }

  private countText(text: string): string {
    this.textByteCount += text.length;
    assertWithinLimit('textByteCount', this.textByteCount);
    return text;
  }

  /** Handles the next structural character and returns the index after it. */
  private readStructure(chunk: string, position: number): number {
    const pattern =
      this.depth === 0 ? OUTSIDE_ROOT_PATTERN : STRUCTURAL_PATTERN;
    pattern.lastIndex = position;
    if (!pattern.test(chunk)) {
      return chunk.length;
    }
    const character = chunk[pattern.lastIndex - 1];
    if (this.depth === 0 && character !== '{') {
      throw createForeignFileError('It is another kind of file.');
    }
    const isPhotoValue = this.followsPhotoKey;
    this.followsPhotoKey = false;
    if (character === '"') {
      this.openString = isPhotoValue ? 'photo' : 'text';
      this.content = '';
    } else if (character === ':') {
      this.handleKey();
    } else if (character === '{' || character === '[') {
      this.openContainer();
    } else if (character !== ',') {
      this.depth -= 1;
    }
    return pattern.lastIndex;
  }

  private handleKey(): void {
    if (this.depth === ROOT_DEPTH) {
      this.rootKey = unescapeJsonString(this.content);
      this.itemCount = 0;
    } else if (this.depth === ITEM_DEPTH && this.rootKey === 'photos') {
      this.followsPhotoKey = unescapeJsonString(this.content) === 'base64';
    }
  }

  private openContainer(): void {
    this.depth += 1;
    assertWithinLimit('nestingDepth', this.depth);
    const isCounted = this.rootKey === 'drones' || this.rootKey === 'photos';
    if (isCounted && this.depth === ITEM_DEPTH) {
      this.itemCount += 1;
      assertWithinLimit('droneCount', this.itemCount);
    }
  }

  /** Reads on in the open string and returns the index of its closing quote, or chunk.length. */
  private readString(chunk: string, position: number): number {
    const searchStart = this.hasOpenEscape ? position + 1 : position;
    const endIndex = findClosingQuote(chunk, searchStart);
    this.hasOpenEscape =
      endIndex === chunk.length && isEscaped(chunk, searchStart, endIndex);
    if (this.openString === 'photo') {
      this.content += chunk.slice(position, endIndex);
      assertWithinLimit(
        'photoByteCount',
        this.content.length / MAX_CHARACTERS_PER_PHOTO_BYTE,
      );
    } else if (this.content.length < MAX_KEY_LENGTH) {
      const keyEnd = Math.min(endIndex, position + MAX_KEY_LENGTH);
      this.content += chunk.slice(position, keyEnd);
    }
    return endIndex;
  }

  private closeString(output: SplitChunk): void {
    if (this.openString === 'photo') {
      output.text += this.photoCount;
      output.photos.push(this.content);
      this.photoCount += 1;
    }
    this.openString = null;
  }
}
