import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CodeBlock } from '../../components/CodeBlock';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { buildRateCommands } from '../../domain/cli/rateCommands';
import type { Drone } from '../../domain/drone/drone';
import type { SheetController } from '../../hooks/useSheet';
import { useCopyText } from './useCopyText';

const TITLE = 'Rates for CLI';

/** Shows the exact lines before they are copied, or why the firmware cannot hold the rates. */
export function RateCommandsSheet({
  controller,
  drone,
}: {
  controller: SheetController;
  drone: Drone;
}): ReactElement {
  const copyText = useCopyText();
  const commands = buildRateCommands(drone.software, drone.rates);
  if ('problems' in commands) {
    return (
      <Sheet
        controller={controller}
        title={TITLE}
        footer={<Button label="OK" onPress={controller.close} />}
      >
        <AppText color="foregroundMuted">
          The firmware cannot hold these rates. Edit them, then copy.
        </AppText>
        {commands.problems.map(problem => (
          <Notice key={problem} tone="danger" message={problem} />
        ))}
      </Sheet>
    );
  }
  const text = commands.lines.join('\n');
  // The CLI runs a line only when it ends.
  const copyLines = (): void =>
    controller.close(() =>
      copyText(`${text}\n`, 'Copied. Paste into the CLI tab.'),
    );
  return (
    <Sheet
      controller={controller}
      title={TITLE}
      footer={
        <Button label="Copy lines" icon="content-copy" onPress={copyLines} />
      }
    >
      <AppText color="foregroundMuted">
        These lines overwrite the active rate profile, then save and reboot.
        Take the props off first.
      </AppText>
      {commands.notices.map(notice => (
        <Notice key={notice} message={notice} />
      ))}
      <CodeBlock text={text} />
    </Sheet>
  );
}
