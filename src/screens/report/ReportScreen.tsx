import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DronePickerSheet } from '../../components/drone/DronePickerSheet';
import { BarButton } from '../../components/layout/ActionBar';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ChoiceRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SwitchRow } from '../../components/SwitchRow';
import { formatDroneSubtitle } from '../../domain/drone/fieldRows';
import { formatCount } from '../../domain/formatting';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useSheet } from '../../hooks/useSheet';
import type { ScreenProps } from '../../navigation/routes';
import {
  useAppDispatch,
  useAppSelector,
  usePreference,
} from '../../store/hooks';
import {
  selectHasFilters,
  selectVisibleDrones,
} from '../../store/selectors/fleetSelectors';
import {
  selectDrone,
  selectDronesByName,
} from '../../store/selectors/recordSelectors';
import { buildReport } from '../../store/thunks/reportThunks';

type ReportScope = 'fleet' | 'filter' | 'drone';

const SECTION_SWITCHES = [
  {
    key: 'includesSoftware',
    title: 'Software',
    detail: 'Firmware, rates table and curves',
    icon: 'chip',
  },
  {
    key: 'includesNotes',
    title: 'Notes',
    detail: 'Check them for binding phrases first',
    icon: 'note-text-outline',
  },
  {
    key: 'includesLogbook',
    title: 'Logbook',
    detail: 'Flights, crashes and repairs, with their notes',
    icon: 'notebook-outline',
  },
] as const;

export function ReportScreen({
  route,
  navigation,
}: ScreenProps<'Report'>): ReactElement {
  const { droneId } = route.params;
  const dispatch = useAppDispatch();
  const pickerSheet = useSheet();
  const weightUnit = usePreference('weightUnit');
  const fleet = useAppSelector(selectDronesByName);
  const filteredDrones = useAppSelector(selectVisibleDrones);
  const hasFilters = useAppSelector(selectHasFilters);
  const drone = useAppSelector(state => selectDrone(state, droneId));
  const [scope, setScope] = useState<ReportScope>(drone ? 'drone' : 'fleet');
  // Pilots keep binding phrases in their notes, so notes start off.
  const [sections, setSections] = useState({
    includesSoftware: true,
    includesNotes: false,
    includesLogbook: false,
  });
  const drones = { fleet, filter: filteredDrones, drone: drone ? [drone] : [] }[
    scope
  ];

  const generate = useProgressTask(
    'Could not make the PDF',
    async onProgress => {
      const path = await dispatch(
        buildReport([...drones], { ...sections, weightUnit }, onProgress),
      );
      if (navigation.isFocused()) {
        navigation.navigate('ReportPreview', { path });
      }
    },
  );

  return (
    <Screen
      header={<ScreenHeader title="Report" />}
      actions={
        generate.progress === null ? (
          <BarButton
            label="Generate"
            icon="file-document-outline"
            isDisabled={drones.length === 0}
            onPress={generate.run}
          />
        ) : (
          <ProgressBar label="Making the PDF" fraction={generate.progress} />
        )
      }
    >
      <ScreenScrollView key={String(generate.error !== null)}>
        {generate.error && (
          <Notice
            tone="danger"
            title={generate.error.title}
            message={generate.error.detail}
          >
            <Button
              variant="link"
              label="Retry"
              isDisabled={drones.length === 0}
              onPress={generate.run}
            />
          </Notice>
        )}
        {drones.length === 0 && (
          <Notice
            title="Nothing to report"
            message={
              fleet.length === 0
                ? 'Add a drone first.'
                : 'No drones match the current filter. Choose another scope.'
            }
          />
        )}
        <RowGroup title="Scope">
          <ChoiceRow
            role="radio"
            title="Whole fleet"
            detail={formatCount(fleet.length, 'drone')}
            icon="view-grid-outline"
            isChecked={scope === 'fleet'}
            onPress={() => setScope('fleet')}
          />
          <ChoiceRow
            role="radio"
            title="Current filter"
            detail={
              hasFilters
                ? formatCount(filteredDrones.length, 'drone')
                : 'No filter or search is set'
            }
            icon="filter-variant"
            isChecked={scope === 'filter'}
            onPress={() => setScope('filter')}
          />
          <ChoiceRow
            role="radio"
            title="One drone"
            detail={drone?.name ?? 'Choose a drone'}
            icon="quadcopter"
            disabled={fleet.length === 0}
            isChecked={scope === 'drone'}
            onPress={pickerSheet.open}
          />
        </RowGroup>
        <RowGroup title="Optional sections">
          {SECTION_SWITCHES.map(({ key, ...content }) => (
            <SwitchRow
              key={key}
              {...content}
              isOn={sections[key]}
              onChange={isOn => setSections({ ...sections, [key]: isOn })}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      <DronePickerSheet
        controller={pickerSheet}
        title="Choose a drone"
        describeDrone={formatDroneSubtitle}
        onPick={picked => {
          navigation.setParams({ droneId: picked.id });
          setScope('drone');
        }}
      />
    </Screen>
  );
}
