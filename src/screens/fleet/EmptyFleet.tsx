import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Airframe } from '../../components/drone/Airframe';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPacks } from '../../store/selectors/recordSelectors';
import { RADII } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { usePickBackup } from '../settings/usePickBackup';
import { useOpenAddDrone } from './FleetHeader';

export function EmptyFleet(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openAddDrone = useOpenAddDrone();
  const pickBackup = usePickBackup();
  const hasPacks = useAppSelector(state => selectPacks(state).length > 0);
  return (
    <ScreenScrollView>
      <EmptyState
        title="No drones yet"
        message="Keep every build, its parts and its rates in one place. It all stays on this phone."
        illustration={
          <View style={styles.illustration}>
            <Airframe droneClass="freestyle" />
          </View>
        }
      >
        <Button label="Add drone" icon="plus" onPress={openAddDrone} />
        <Button
          variant="link"
          label="Import backup"
          isBusy={pickBackup.isRunning}
          onPress={pickBackup.run}
        />
        {hasPacks && (
          <Button
            variant="link"
            label="Batteries"
            onPress={() => navigation.navigate('Batteries')}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  illustration: {
    width: 190,
    height: 190,
    padding: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
}));
