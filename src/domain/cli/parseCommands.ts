/** Commands that switch a named flag on, or off with a leading minus. */
const FLAG_COMMANDS = new Set(['feature', 'beeper', 'beacon', 'blackbox']);

/**
 * Each pattern captures the words that identify an entry, and then its value.
 * The last takes any command whose first argument is an index.
 */
const ENTRY_PATTERNS = [
  /^(vtxtable band \d+|geozone vertex \d+ \d+|smix reverse \d+ \d+) (.+)/i,
  /^((?:resource|dma|mode_color|osd_layout|mixer|waypoint) \S+ \S+) (.+)/i,
  /^((?:serial|timer|vtxtable) \S+) (.+)/i,
  /^(map|mixer|manufacturer_id|mcu_id|signature) (\S+)$/i,
  /^([a-z_]+ \d+) (.+)/,
];

const UART_COUNT = 10;
const VCP_IDENTIFIER = 20;

/** Names a numbered port as the configurator and later firmware do. */
function normalizePortName(name: string): string {
  const identifier = Number(/^serial (\d+)$/.exec(name)?.[1]);
  if (identifier < UART_COUNT) {
    return `serial UART${identifier + 1}`;
  }
  return identifier === VCP_IDENTIFIER ? 'serial VCP' : name;
}

function parseCommand(line: string): [name: string, value: string] | null {
  const words = line.split(/\s+/);
  const [command = '', flag = ''] = words;
  if (FLAG_COMMANDS.has(command) && words.length === 2) {
    const name = `${command} ${flag.replace(/^-/, '').toUpperCase()}`;
    return [name, flag.startsWith('-') ? 'OFF' : 'ON'];
  }
  const normalizedLine = words.join(' ');
  for (const pattern of ENTRY_PATTERNS) {
    const [, name, value] = pattern.exec(normalizedLine) ?? [];
    if (name !== undefined && value !== undefined) {
      return [normalizePortName(name), value];
    }
  }
  return null;
}

/**
 * Turns lines such as `aux 0 0 0 1700 2100` into values by name. A later line
 * replaces an earlier one, and lines that hold no value are skipped.
 */
export function parseCommands(lines: string[]): Map<string, string> {
  return new Map(lines.map(parseCommand).filter(entry => entry !== null));
}
