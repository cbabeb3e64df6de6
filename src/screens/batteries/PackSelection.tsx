import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { BarButton } from '../../components/layout/ActionBar';
import { ListHeader } from '../../components/layout/ListParts';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { useShowToast } from '../../components/Toast';
import {
  CHARGE_STATES,
  type ChargeState,
  type PackWithCycles,
} from '../../domain/battery/batteryPack';
import {
  CHARGE_STATE_LABELS,
  countPacksInState,
} from '../../domain/battery/chargeState';
import { formatCount } from '../../domain/formatting';
import { toggleItem } from '../../domain/toggleItem';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../store/hooks';
import { setChargeState } from '../../store/thunks/batteryThunks';
import { SelectablePackCard } from './PackCard';

/** The mode of the Batteries screen that sets the charge state of many packs at once. */
export function PackSelection({
  packs,
  onClose,
}: {
  packs: PackWithCycles[];
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [selectedPacks, setSelectedPacks] = useState<PackWithCycles[]>([]);
  const isAllSelected = selectedPacks.length === packs.length;
  // Going back leaves this mode, not the screen.
  usePreventRemove(true, onClose);

  const change = useAction(
    'Could not change these packs',
    async (state: ChargeState) => {
      await dispatch(setChargeState(selectedPacks, state));
      showToast({
        message: `${formatCount(selectedPacks.length, 'pack')} set to ${CHARGE_STATE_LABELS[state]}`,
      });
      onClose();
    },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          isForm
          title={
            selectedPacks.length > 0
              ? `Set ${formatCount(selectedPacks.length, 'pack')} to…`
              : 'Select packs'
          }
        />
      }
      actions={CHARGE_STATES.map(state => (
        <BarButton
          key={state}
          variant="outline"
          label={CHARGE_STATE_LABELS[state]}
          accessibilityLabel={`Set to ${CHARGE_STATE_LABELS[state]}`}
          isDisabled={selectedPacks.length === 0}
          onPress={() => change.run(state)}
        />
      ))}
    >
      <ScreenList
        data={packs}
        keyExtractor={pack => pack.id}
        renderItem={({ item }) => (
          <SelectablePackCard
            pack={item}
            isSelected={selectedPacks.includes(item)}
            onToggle={() => setSelectedPacks(toggleItem(selectedPacks, item))}
          />
        )}
        ListHeaderComponent={
          <ListHeader>
            <ChipGroup>
              <Chip
                label={isAllSelected ? 'Select none' : 'Select all'}
                onPress={() => setSelectedPacks(isAllSelected ? [] : packs)}
              />
              {CHARGE_STATES.filter(
                state => countPacksInState(packs, state) > 0,
              ).map(state => (
                <Chip
                  key={state}
                  label={`All ${CHARGE_STATE_LABELS[state]}`}
                  onPress={() =>
                    setSelectedPacks(
                      packs.filter(pack => pack.chargeState === state),
                    )
                  }
                />
              ))}
            </ChipGroup>
          </ListHeader>
        }
      />
    </Screen>
  );
}
