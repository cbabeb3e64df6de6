import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type ReactElement } from 'react';
import { ReducedMotionContext } from '../hooks/useMotion';
import { BatteriesScreen } from '../screens/batteries/BatteriesScreen';
import { PackDetailScreen } from '../screens/batteries/PackDetailScreen';
import { PackFormScreen } from '../screens/batteries/PackFormScreen';
import { ReadingFormScreen } from '../screens/batteries/ReadingFormScreen';
import { CliImportScreen } from '../screens/cli/CliImportScreen';
import { CompareRatesScreen } from '../screens/drone/detail/CompareRatesScreen';
import { DroneDetailScreen } from '../screens/drone/detail/DroneDetailScreen';
import { DroneFormScreen } from '../screens/drone/form/DroneFormScreen';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { EntryFormScreen } from '../screens/logbook/EntryFormScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { ReportPreviewScreen } from '../screens/report/ReportPreviewScreen';
import { ImportBackupScreen } from '../screens/settings/ImportBackupScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CompareSnapshotsScreen } from '../screens/snapshots/CompareSnapshotsScreen';
import { RenameSnapshotScreen } from '../screens/snapshots/RenameSnapshotScreen';
import { SnapshotScreen } from '../screens/snapshots/SnapshotScreen';
import { SnapshotsScreen } from '../screens/snapshots/SnapshotsScreen';
import { useTheme } from '../theme/ThemeContext';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useContext(ReducedMotionContext);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Fleet" component={FleetScreen} />
        <Stack.Screen name="DroneDetail" component={DroneDetailScreen} />
        <Stack.Screen name="DroneForm" component={DroneFormScreen} />
        <Stack.Screen name="CliImport" component={CliImportScreen} />
        <Stack.Screen name="CompareRates" component={CompareRatesScreen} />
        <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
        <Stack.Screen name="Snapshot" component={SnapshotScreen} />
        <Stack.Screen name="RenameSnapshot" component={RenameSnapshotScreen} />
        <Stack.Screen
          name="CompareSnapshots"
          component={CompareSnapshotsScreen}
        />
        <Stack.Screen name="Logbook" component={LogbookScreen} />
        <Stack.Screen name="EntryForm" component={EntryFormScreen} />
        <Stack.Screen name="Batteries" component={BatteriesScreen} />
        <Stack.Screen name="PackDetail" component={PackDetailScreen} />
        <Stack.Screen name="PackForm" component={PackFormScreen} />
        <Stack.Screen name="ReadingForm" component={ReadingFormScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
