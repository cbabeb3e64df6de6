import { useState, type ReactElement } from 'react';
import { SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { BarButton } from '../../components/layout/ActionBar';
import { ListHeader } from '../../components/layout/ListParts';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { SummaryCard } from '../../components/SummaryCard';
import {
  CHARGE_STATES,
  type BatteryPack,
} from '../../domain/battery/batteryPack';
import {
  CHARGE_STATE_LABELS,
  countPacksInState,
} from '../../domain/battery/chargeState';
import { createPackFormValues } from '../../domain/battery/packForm';
import { formatCount } from '../../domain/formatting';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPacks } from '../../store/selectors/recordSelectors';
import { FlyTodayCard } from './FlyTodayCard';
import { PackCard } from './PackCard';
import { PackSelection } from './PackSelection';

function BatteriesHeader({
  activePacks,
}: {
  activePacks: BatteryPack[];
}): ReactElement {
  const tiles = CHARGE_STATES.map(state => ({
    label: CHARGE_STATE_LABELS[state],
    count: countPacksInState(activePacks, state),
  }));
  const title = `${countPacksInState(activePacks, 'charged')} of ${formatCount(activePacks.length, 'pack')} charged`;
  return (
    <ListHeader>
      <SummaryCard title={title} tiles={tiles} />
      <FlyTodayCard />
      <SectionTitle title="Packs" />
    </ListHeader>
  );
}

export function BatteriesScreen({
  navigation,
}: ScreenProps<'Batteries'>): ReactElement {
  const packs = useAppSelector(selectPacks);
  const activePacks = packs.filter(pack => !pack.isRetired);
  const [isSelecting, setIsSelecting] = useState(false);
  if (isSelecting) {
    return (
      <PackSelection
        packs={activePacks}
        onClose={() => setIsSelecting(false)}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Batteries" />}
      actions={
        <>
          {activePacks.length > 1 && (
            <BarButton
              variant="secondary"
              label="Change many"
              onPress={() => setIsSelecting(true)}
            />
          )}
          <BarButton
            label="Add pack"
            icon="plus"
            onPress={() =>
              navigation.navigate('PackForm', {
                values: createPackFormValues(),
              })
            }
          />
        </>
      }
    >
      <ScreenList
        data={packs}
        keyExtractor={pack => pack.id}
        renderItem={({ item }) => <PackCard pack={item} />}
        ListHeaderComponent={
          packs.length > 0 ? (
            <BatteriesHeader activePacks={activePacks} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="battery-70"
            title="No packs yet"
            message="Add your packs to see what is charged, what you can fly today and what needs a storage charge."
          />
        }
      />
    </Screen>
  );
}
