import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, DividedRows } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import {
  CHARGE_STATE_LABELS,
  countPacksInState,
  getStorageWarning,
} from '../../domain/battery/chargeState';
import { doesPackFit } from '../../domain/battery/packFit';
import { createPackFormValues } from '../../domain/battery/packForm';
import type { Power } from '../../domain/drone/drone';
import { formatCount, joinParts } from '../../domain/formatting';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPacks } from '../../store/selectors/recordSelectors';
import { CHARGE_STATE_APPEARANCES } from './chargeStateAppearances';

function ChargedBadge({
  chargedCount,
  preferredCount,
}: {
  chargedCount: number;
  preferredCount: number | null;
}): ReactElement {
  const isEnough = chargedCount >= (preferredCount || 1);
  const label = preferredCount
    ? `${chargedCount} of ${preferredCount} charged`
    : `${chargedCount} charged`;
  return (
    <Badge
      label={label}
      {...CHARGE_STATE_APPEARANCES[isEnough ? 'charged' : 'used']}
    />
  );
}

/** The packs that fit a drone, for the Power tab. */
export function FittingPacksCard({ power }: { power: Power }): ReactElement {
  const navigation = useAppNavigation();
  const packs = useAppSelector(selectPacks).filter(pack =>
    doesPackFit(pack, power),
  );
  const hasPacks = packs.length > 0;
  return (
    <Card
      title="Packs that fit"
      accessory={
        hasPacks && (
          <ChargedBadge
            chargedCount={countPacksInState(packs, 'charged')}
            preferredCount={power.packCount}
          />
        )
      }
    >
      {hasPacks ? (
        <DividedRows>
          {packs.map(pack => (
            <ListRow
              key={pack.id}
              title={pack.label}
              detail={joinParts([
                getStorageWarning(pack, Date.now()) ??
                  CHARGE_STATE_LABELS[pack.chargeState],
                formatCount(pack.cycleCount, 'cycle'),
              ])}
              {...CHARGE_STATE_APPEARANCES[pack.chargeState]}
              onPress={() =>
                navigation.navigate('PackDetail', { packId: pack.id })
              }
            />
          ))}
        </DividedRows>
      ) : (
        <AppText color="foregroundMuted">
          {power.connector === 'other'
            ? 'None yet. A pack must have this drone’s connector, which is set to Other. Change it in Edit if that is not right.'
            : 'None yet. A pack fits when it has this cell count and connector, and a similar capacity.'}
        </AppText>
      )}
      <Button
        variant="outline"
        icon="plus"
        label="Add pack"
        onPress={() =>
          navigation.navigate('PackForm', {
            values: createPackFormValues(power),
          })
        }
      />
    </Card>
  );
}
