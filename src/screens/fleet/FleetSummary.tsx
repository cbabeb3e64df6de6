import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SummaryCard } from '../../components/SummaryCard';
import { Touchable } from '../../components/Touchable';
import { getStorageWarning } from '../../domain/battery/chargeState';
import { formatNumber } from '../../domain/formatting';
import { useIsNarrowWindow } from '../../hooks/useLayout';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectStatusCounts } from '../../store/selectors/fleetSelectors';
import {
  selectDrones,
  selectPacks,
} from '../../store/selectors/recordSelectors';
import { MIN_TOUCH_SIZE } from '../../theme/theme';
import { useFilterOptions } from './useFilterOptions';

interface SummaryLinkProps {
  label: string;
  detail?: string;
  icon: IconName;
  onPress(): void;
}

function SummaryLink({
  label,
  detail,
  icon,
  onPress,
}: SummaryLinkProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.link}
    >
      <Icon name={icon} size={18} color="onSummaryMuted" />
      <AppText variant="label" color="onSummary">
        {detail ? `${label} · ${detail}` : label}
      </AppText>
      {!isNarrow && (
        <Icon name="chevron-right" size={16} color="onSummaryMuted" />
      )}
    </Touchable>
  );
}

export function FleetSummary(): ReactElement {
  const navigation = useAppNavigation();
  const counts = useAppSelector(selectStatusCounts);
  const droneCount = useAppSelector(state => selectDrones(state).length);
  const flaggedPackCount = useAppSelector(
    state =>
      selectPacks(state).filter(pack => getStorageWarning(pack, Date.now()))
        .length,
  );
  const { statusOptions } = useFilterOptions();
  const tiles = statusOptions.map(option => ({
    ...option,
    count: counts[option.value],
  }));
  return (
    <SummaryCard
      title={`${formatNumber(counts.ready)} of ${formatNumber(droneCount)} ready to fly`}
      tiles={tiles}
    >
      <View style={styles.links}>
        <SummaryLink
          label="Logbook"
          icon="notebook-outline"
          onPress={() => navigation.navigate('Logbook', { droneId: null })}
        />
        <SummaryLink
          label="Batteries"
          detail={
            flaggedPackCount > 0 ? `${flaggedPackCount} to store` : undefined
          }
          icon={
            flaggedPackCount > 0
              ? 'battery-alert-variant-outline'
              : 'battery-70'
          }
          onPress={() => navigation.navigate('Batteries')}
        />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    marginTop: -10,
    marginBottom: -12,
    paddingHorizontal: 2,
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
});
