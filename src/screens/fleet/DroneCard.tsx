import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Badge';
import { getCardFrame } from '../../components/Card';
import { DronePhoto } from '../../components/drone/DronePhoto';
import {
  STATUS_APPEARANCES,
  StatusBadge,
} from '../../components/drone/StatusBadge';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/layout/Stack';
import { Touchable } from '../../components/Touchable';
import type { Drone } from '../../domain/drone/drone';
import {
  formatDroneSubtitle,
  listDroneTags,
} from '../../domain/drone/fieldRows';
import { STATUS_LABELS } from '../../domain/drone/labels';
import {
  getServiceStatus,
  getStatusReason,
} from '../../domain/logbook/logSummary';
import { useIsLargeText } from '../../hooks/useLayout';
import { useAppSelector, usePreference, useToday } from '../../store/hooks';
import {
  selectHasFlights,
  selectLogSummary,
} from '../../store/selectors/recordSelectors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { ServiceLabel } from '../logbook/ServiceLabel';

const MENU_ACTION = { name: 'longpress', label: 'More actions' };

export interface DroneCardHandlers {
  onOpen(drone: Drone): void;
  onOpenMenu(drone: Drone): void;
  onLogFlight(drone: Drone): void;
}

interface DroneCardProps {
  drone: Drone;
  handlers: DroneCardHandlers;
}

export const DroneCard = memo(function DroneCardView({
  drone,
  handlers,
}: DroneCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const summary = useAppSelector(state => selectLogSummary(state, drone.id));
  // The button appears with the first logged flight, so it is absent for pilots who keep no logbook.
  const hasFlightButton = useAppSelector(
    state => drone.status === 'ready' && selectHasFlights(state),
  );
  const service = getServiceStatus(drone, summary, useToday());
  const reason = getStatusReason(drone, summary);
  const subtitle = formatDroneSubtitle(drone);
  const tags = listDroneTags(drone, usePreference('weightUnit'));
  const spokenParts = [
    drone.name,
    STATUS_LABELS[drone.status],
    subtitle,
    ...tags,
    service?.isDue && service.label,
    reason,
  ];
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityActions={[MENU_ACTION]}
        onAccessibilityAction={() => handlers.onOpenMenu(drone)}
        onPress={() => handlers.onOpen(drone)}
        onLongPress={() => handlers.onOpenMenu(drone)}
        style={[styles.card, isLargeText && styles.stackedCard]}
      >
        <DronePhoto
          fileName={drone.photoUri}
          droneClass={drone.droneClass}
          label={`Photo of ${drone.name}`}
          style={isLargeText ? styles.widePhoto : styles.photo}
        />
        <View style={[styles.text, !isLargeText && styles.besidePhoto]}>
          <View style={styles.titleRow}>
            <AppText variant="heading" numberOfLines={2}>
              {drone.name}
            </AppText>
            <StatusBadge status={drone.status} />
          </View>
          <View
            style={[styles.text, hasFlightButton && styles.besideFlightButton]}
          >
            <AppText
              variant="detail"
              color="foregroundMuted"
              numberOfLines={isLargeText ? 2 : 1}
            >
              {subtitle}
            </AppText>
            <Inline>
              {tags.map(tag => (
                <Tag key={tag} label={tag} />
              ))}
              {service?.isDue && <ServiceLabel {...service} />}
            </Inline>
            {reason && (
              <AppText
                variant="detail"
                color={STATUS_APPEARANCES[drone.status].color}
                numberOfLines={2}
              >
                {reason}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      {hasFlightButton && (
        <View style={styles.flightButton}>
          <IconButton
            label={`Log flight, ${drone.name}`}
            icon="notebook-plus-outline"
            color="accent"
            onPress={() => handlers.onLogFlight(drone)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(theme => ({
  container: { marginBottom: SPACING.gap },
  card: {
    ...getCardFrame(theme),
    flexDirection: 'row',
    gap: SPACING.gap,
    padding: 10,
  },
  stackedCard: { flexDirection: 'column' },
  photo: { width: 80, height: 80 },
  widePhoto: { height: 110 },
  text: { gap: 5 },
  besidePhoto: { flex: 1, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  besideFlightButton: { paddingRight: MIN_TOUCH_SIZE - 8 },
  flightButton: { position: 'absolute', right: 3, bottom: 3 },
}));
