import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Card, RowGroup } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { BarButton } from '../../components/layout/ActionBar';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/Notice';
import { SummaryCard } from '../../components/SummaryCard';
import { SwitchRow } from '../../components/SwitchRow';
import {
  getMissingRatesReason,
  listCliProposals,
  type CliProposalField,
} from '../../domain/cli/cliProposals';
import {
  describeCliChange,
  type CliFieldChange,
  type CliImport,
} from '../../domain/drone/cliChanges';
import type { DroneFormValues } from '../../domain/drone/droneForm';
import { formatFirmware } from '../../domain/drone/labels';
import { formatCount } from '../../domain/formatting';
import {
  createPendingSnapshot,
  getDefaultSnapshotLabel,
  snapshotLabelSchema,
} from '../../domain/snapshot/snapshot';
import { useAction } from '../../hooks/useAction';
import { CliChangeRow } from './CliChangeRow';
import type { CliSource } from './CliTextInput';

interface CliReviewProps {
  source: CliSource;
  values: DroneFormValues;
  onApply(cliImport: CliImport): void;
  onRestart(): void;
}

export function CliReview({
  source: { text, output },
  values,
  onApply,
  onRestart,
}: CliReviewProps): ReactElement {
  const [profileIndex, setProfileIndex] = useState(
    output.activeRateProfileIndex,
  );
  const [choices, setChoices] = useState<
    Partial<Record<CliProposalField, boolean>>
  >({});
  const [keepsSnapshot, setKeepsSnapshot] = useState(true);
  const labelForm = useForm({
    defaultValues: { label: getDefaultSnapshotLabel() },
    resolver: zodResolver(snapshotLabelSchema),
  });

  const changes = listCliProposals(output, profileIndex).map(proposal =>
    describeCliChange(values, proposal),
  );
  const isAccepted = (change: CliFieldChange): boolean =>
    change.canApply && (choices[change.proposal.field] ?? change.isPreselected);
  const proposals = changes.filter(isAccepted).map(change => change.proposal);
  const missingRatesReason = getMissingRatesReason(output, profileIndex);

  const apply = useAction('Could not import', async () => {
    if (keepsSnapshot) {
      await labelForm.handleSubmit(({ label }) =>
        onApply({
          proposals,
          snapshot: createPendingSnapshot(label, text, output),
        }),
      )();
    } else {
      onApply({ proposals, snapshot: null });
    }
  });
  const applyLabel =
    proposals.length === 0 && keepsSnapshot
      ? 'Keep snapshot'
      : `Apply ${formatCount(proposals.length, 'change')}`;

  return (
    <Screen
      header={<ScreenHeader isForm title="Review import" />}
      actions={
        <>
          <BarButton
            variant="secondary"
            label="Start over"
            onPress={onRestart}
          />
          <BarButton
            label={applyLabel}
            isDisabled={proposals.length === 0 && !keepsSnapshot}
            onPress={apply.run}
          />
        </>
      }
    >
      <ScreenScrollView>
        <SummaryCard
          overline={output.fcTarget ?? 'No version header'}
          title={
            output.firmwareName
              ? formatFirmware(output.firmwareName, output.fcVersion ?? '')
              : 'Unknown firmware'
          }
        />
        {(output.rateProfiles.length > 1 ||
          (output.rateProfiles.length === 1 &&
            output.activeRateProfileIndex === null)) && (
          <ChipGroup label="Rate profile">
            {output.rateProfiles.map(({ index, label }) => (
              <Chip
                key={index}
                role="radio"
                label={
                  index === output.activeRateProfileIndex
                    ? `${label} (active)`
                    : label
                }
                isSelected={index === profileIndex}
                onPress={() => setProfileIndex(index)}
              />
            ))}
          </ChipGroup>
        )}
        {missingRatesReason && (
          <Notice
            tone="warning"
            title="Rates unknown"
            message={missingRatesReason}
          />
        )}
        {changes.length > 0 && (
          <RowGroup title="Found in the text">
            {changes.map(change => (
              <CliChangeRow
                key={change.proposal.field}
                change={change}
                isAccepted={isAccepted(change)}
                onToggle={() =>
                  setChoices({
                    ...choices,
                    [change.proposal.field]: !isAccepted(change),
                  })
                }
              />
            ))}
          </RowGroup>
        )}
        <Card>
          <SwitchRow
            title="Keep as a snapshot"
            detail="The whole text, to compare or restore later"
            isOn={keepsSnapshot}
            onChange={setKeepsSnapshot}
          />
          {keepsSnapshot && (
            <FormProvider {...labelForm}>
              <TextField
                name="label"
                label="Snapshot label"
                selectTextOnFocus
              />
            </FormProvider>
          )}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
