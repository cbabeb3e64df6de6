import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { createId } from '../../domain/createId';
import { useIsLargeText } from '../../hooks/useLayout';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/theme';

export function useOpenAddDrone(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.isFocused() &&
    navigation.navigate('DroneForm', { droneId: createId() });
}

export function FleetHeader(): ReactElement {
  const navigation = useAppNavigation();
  const openAddDrone = useOpenAddDrone();
  return (
    <View style={styles.header}>
      <AppText
        variant={useIsLargeText() ? 'heading' : 'display'}
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        Quadbay
      </AppText>
      <IconButton
        label="Report"
        icon="file-document-outline"
        onPress={() => navigation.navigate('Report', {})}
      />
      <IconButton
        label="Settings"
        icon="cog-outline"
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton
        label="Add drone"
        icon="plus"
        color="onAccent"
        fillColor="accent"
        onPress={openAddDrone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.page,
    paddingTop: 4,
    paddingBottom: SPACING.gap,
  },
  title: { flex: 1 },
});
