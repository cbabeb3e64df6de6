/** A version header, as in buildHeader('INAV 7.1.2'). */
export function buildHeader(firmware: string, date = 'Jul 27 2024'): string {
  const [name, version] = firmware.split(' ');
  return name === 'INAV'
    ? `# INAV/TESTF405 ${version} ${date} / 10:00:00 (77d01ba)`
    : `# ${name} / STM32F405 (S405) ${version} ${date} / 10:00:00 (77d01ba) MSP API: 1.46`;
}

export function joinLines(...lines: string[]): string {
  return `${lines.join('\n')}\n`;
}

/** A whole output: the header, then lines inside a batch. */
export function buildOutput(firmware: string, ...lines: string[]): string {
  return joinLines(buildHeader(firmware), 'batch start', ...lines, 'batch end');
}
