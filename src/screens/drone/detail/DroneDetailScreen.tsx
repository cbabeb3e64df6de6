import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FadeIn } from '../../../components/FadeIn';
import { IconButton } from '../../../components/IconButton';
import { BarButton, ToolButton } from '../../../components/layout/ActionBar';
import { Screen, ScreenHeader } from '../../../components/layout/Screen';
import type { Drone } from '../../../domain/drone/drone';
import type { DroneSection } from '../../../domain/drone/labels';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useIsLargeText } from '../../../hooks/useLayout';
import { useSheet } from '../../../hooks/useSheet';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectDrone } from '../../../store/selectors/recordSelectors';
import { SPACING } from '../../../theme/theme';
import { LogFlightSheet } from '../../logbook/LogFlightSheet';
import { SectionTabs } from '../SectionTabs';
import { useDroneActions } from '../useDroneActions';
import { DroneHero } from './DroneHero';
import { GeneralTab } from './GeneralTab';
import { PowerTab } from './PowerTab';
import { SoftwareTab } from './SoftwareTab';
import { ComponentsTab, NotesTab } from './TextTabs';

const TABS: Record<DroneSection, ComponentType<{ drone: Drone }>> = {
  general: GeneralTab,
  components: ComponentsTab,
  power: PowerTab,
  software: SoftwareTab,
  notes: NotesTab,
};

/** The tabs are the scroll view's second child. */
const STICKY_CHILD_INDICES = [1];
/** The name moves into the header when this much of the hero is left in view. */
const TITLE_HANDOVER_HEIGHT = 40;

function LogFlightButton({ drone }: { drone: Drone }): ReactElement {
  const sheet = useSheet();
  const control = {
    label: 'Log flight',
    icon: 'notebook-plus-outline',
    onPress: sheet.open,
  } as const;
  return (
    <View style={styles.logFlight}>
      {useIsLargeText() ? (
        <IconButton {...control} color="accent" />
      ) : (
        <Chip {...control} isSelected />
      )}
      <LogFlightSheet controller={sheet} drone={drone} />
    </View>
  );
}

function Toolbar({
  drone,
  section,
}: {
  drone: Drone;
  section: DroneSection;
}): ReactElement {
  const navigation = useAppNavigation();
  const { duplicateDrone, deleteDrone } = useDroneActions();
  return (
    <>
      <ToolButton
        label="Duplicate"
        icon="content-copy"
        onPress={() => duplicateDrone(drone)}
      />
      <ToolButton
        label="Share PDF"
        icon="export-variant"
        onPress={() => navigation.navigate('Report', { droneId: drone.id })}
      />
      <ToolButton
        label="Delete"
        icon="trash-can-outline"
        color="danger"
        onPress={() => deleteDrone(drone)}
      />
      <BarButton
        label="Edit"
        icon="pencil"
        onPress={() =>
          navigation.navigate('DroneForm', { droneId: drone.id, section })
        }
      />
    </>
  );
}

export function DroneDetailScreen({
  route,
}: ScreenProps<'DroneDetail'>): ReactElement | null {
  const drone = useLastDefined(
    useAppSelector(state => selectDrone(state, route.params.droneId)),
  );
  const [section, setSection] = useState<DroneSection>('general');
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const heroHeight = useRef(0);
  if (!drone) {
    return null;
  }

  function showSection(nextSection: DroneSection): void {
    setSection(nextSection);
    if (isHeroHidden) {
      scrollViewRef.current?.scrollTo({
        y: heroHeight.current,
        animated: false,
      });
    }
  }

  const Tab = TABS[section];
  return (
    <Screen
      header={
        <ScreenHeader
          title={isHeroHidden ? drone.name : ''}
          trailing={<LogFlightButton drone={drone} />}
        />
      }
      actions={<Toolbar drone={drone} section={section} />}
    >
      <ScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={STICKY_CHILD_INDICES}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={event =>
          setIsHeroHidden(
            event.nativeEvent.contentOffset.y >
              heroHeight.current - TITLE_HANDOVER_HEIGHT,
          )
        }
      >
        <View
          onLayout={event => {
            heroHeight.current = event.nativeEvent.layout.height;
          }}
        >
          <DroneHero drone={drone} />
        </View>
        <SectionTabs section={section} onChange={showSection} />
        <FadeIn key={`${drone.id} ${section}`} style={styles.tab}>
          <Tab drone={drone} />
        </FadeIn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logFlight: { marginRight: 10 },
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  tab: { gap: SPACING.gap },
});
