import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Card, RowGroup, Section } from '../../components/Card';
import { FieldLabel } from '../../components/form/Field';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { InfoRow } from '../../components/ListRow';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import { ValueRow } from '../../components/ValueRows';
import type { WeightUnit } from '../../domain/drone/weight';
import type { ThemeChoice } from '../../domain/preferences/preferences';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch, usePreference } from '../../store/hooks';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { BackupSection } from './BackupSection';
import { UndoRestoreSection } from './UndoRestoreSection';

const UNIT_OPTIONS: SegmentOption<WeightUnit>[] = [
  { value: 'g', label: 'Grams' },
  { value: 'oz', label: 'Ounces' },
];

const THEME_OPTIONS: SegmentOption<ThemeChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const STORAGE_STATEMENT =
  Platform.OS === 'ios'
    ? 'Your fleet is stored on this iPhone, and is part of your own iCloud or computer backup of it.'
    : 'Your fleet is stored on this phone only, so keep a backup somewhere else.';

function DisplaySection(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Section title="Display">
      <Card>
        <FieldLabel label="Weight unit" />
        <SegmentedControl
          label="Weight unit"
          options={UNIT_OPTIONS}
          value={usePreference('weightUnit')}
          onChange={weightUnit => dispatch(preferencesChanged({ weightUnit }))}
        />
        <FieldLabel label="Theme" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={usePreference('theme')}
          onChange={theme => dispatch(preferencesChanged({ theme }))}
        />
      </Card>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { appVersion } = usePlatform();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScreenScrollView>
        <BackupSection />
        <UndoRestoreSection />
        <DisplaySection />
        <RowGroup title="About">
          <InfoRow
            icon="shield-check-outline"
            color="success"
            title="Quadbay collects and sends nothing"
            detail={`No account, no analytics, no network. ${STORAGE_STATEMENT}`}
          />
          <ValueRow label="Version" value={appVersion} />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
