import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/layout/ListParts';
import { ChoiceRow, ListRow } from '../../components/ListRow';
import type { PackWithCycles } from '../../domain/battery/batteryPack';
import { CHARGE_STATE_LABELS } from '../../domain/battery/chargeState';
import { formatPackSpecification } from '../../domain/battery/packLabels';
import { formatCount, joinParts } from '../../domain/formatting';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/theme';
import { CHARGE_STATE_APPEARANCES } from './chargeStateAppearances';
import { ChargeStateControl, StorageWarning } from './ChargeStateControl';

export function PackCard({ pack }: { pack: PackWithCycles }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        title={pack.label}
        detail={joinParts([
          pack.isRetired && 'Retired',
          formatPackSpecification(pack),
          formatCount(pack.cycleCount, 'cycle'),
        ])}
        onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
      />
      {!pack.isRetired && (
        <View style={styles.state}>
          <StorageWarning pack={pack} />
          <ChargeStateControl pack={pack} />
        </View>
      )}
    </ListCard>
  );
}

interface SelectablePackCardProps {
  pack: PackWithCycles;
  isSelected: boolean;
  onToggle(): void;
}

export function SelectablePackCard({
  pack,
  isSelected,
  onToggle,
}: SelectablePackCardProps): ReactElement {
  return (
    <ListCard>
      <ChoiceRow
        role="checkbox"
        title={pack.label}
        detail={joinParts([
          CHARGE_STATE_LABELS[pack.chargeState],
          formatPackSpecification(pack),
        ])}
        {...CHARGE_STATE_APPEARANCES[pack.chargeState]}
        isChecked={isSelected}
        onPress={onToggle}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  state: { gap: SPACING.small, paddingBottom: SPACING.gap },
});
