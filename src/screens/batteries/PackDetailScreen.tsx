import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { BarButton, ToolButton } from '../../components/layout/ActionBar';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { SummaryCard } from '../../components/SummaryCard';
import { SwitchRow } from '../../components/SwitchRow';
import { ValueRow } from '../../components/ValueRows';
import type { PackWithCycles } from '../../domain/battery/batteryPack';
import { createPackFormValues } from '../../domain/battery/packForm';
import {
  formatPackSpecification,
  removePackNumber,
} from '../../domain/battery/packLabels';
import { formatDate } from '../../domain/dates';
import { formatNumber } from '../../domain/formatting';
import { useAction } from '../../hooks/useAction';
import { useDeletion } from '../../hooks/useDeletion';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPack } from '../../store/selectors/recordSelectors';
import { deletePack, savePacks } from '../../store/thunks/batteryThunks';
import { ChargeStateControl, StorageWarning } from './ChargeStateControl';
import { ResistanceCard } from './ResistanceCard';

function PackActions({ pack }: { pack: PackWithCycles }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runDeletion = useDeletion('Could not delete this pack');
  const deletion = {
    title: `Delete ${pack.label}?`,
    message:
      'Its cycles and readings go too. Your flights stay. To keep its history, retire it instead.',
    onDelete: () => dispatch(deletePack(pack.id)),
  };

  function addSimilarPacks(): void {
    const { cells, chemistry, capacityMah, connector } = pack;
    const values = createPackFormValues({
      label: removePackNumber(pack.label),
      cells,
      chemistry,
      capacityMah,
      connector,
    });
    navigation.navigate('PackForm', { values });
  }

  return (
    <>
      <ToolButton
        label="Add like this"
        icon="content-copy"
        onPress={addSimilarPacks}
      />
      <ToolButton
        label="Delete"
        icon="trash-can-outline"
        color="danger"
        onPress={() => runDeletion(deletion)}
      />
      <BarButton
        label="Edit"
        icon="pencil"
        onPress={() =>
          navigation.navigate('PackForm', {
            packId: pack.id,
            values: createPackFormValues(pack),
          })
        }
      />
    </>
  );
}

function RetiredSwitch({ pack }: { pack: PackWithCycles }): ReactElement {
  const dispatch = useAppDispatch();
  const change = useAction('Could not change this pack', (isRetired: boolean) =>
    dispatch(savePacks([{ ...pack, isRetired }])),
  );
  return (
    <SwitchRow
      title="Retired"
      detail="Keeps its history, but is no longer offered"
      isOn={pack.isRetired}
      onChange={change.run}
    />
  );
}

export function PackDetailScreen({
  route,
}: ScreenProps<'PackDetail'>): ReactElement | null {
  const pack = useLastDefined(
    useAppSelector(state => selectPack(state, route.params.packId)),
  );
  if (!pack) {
    return null;
  }
  return (
    <Screen
      header={<ScreenHeader title="Battery pack" />}
      actions={<PackActions pack={pack} />}
    >
      <ScreenScrollView>
        <SummaryCard
          overline={formatPackSpecification(pack)}
          title={pack.label}
        />
        <StorageWarning pack={pack} />
        {!pack.isRetired && <ChargeStateControl pack={pack} />}
        <RowGroup>
          <ValueRow label="Cycles" value={formatNumber(pack.cycleCount)} />
          <ValueRow
            label="Purchase date"
            value={pack.purchaseDate ? formatDate(pack.purchaseDate) : ''}
          />
          <RetiredSwitch pack={pack} />
        </RowGroup>
        <ResistanceCard pack={pack} />
        {pack.notes !== '' && (
          <Card title="Notes">
            <AppText selectable>{pack.notes}</AppText>
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
