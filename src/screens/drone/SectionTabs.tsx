import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  DRONE_SECTIONS,
  SECTION_LABELS,
  type DroneSection,
} from '../../domain/drone/labels';
import { SPACING } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';

interface SectionTabsProps {
  section: DroneSection;
  onChange(section: DroneSection): void;
  invalidSections?: DroneSection[];
}

/** The five tabs of Drone detail and of the form. */
export function SectionTabs({
  section,
  onChange,
  invalidSections = [],
}: SectionTabsProps): ReactElement {
  const options = DRONE_SECTIONS.map(value => ({
    value,
    label: SECTION_LABELS[value],
    hasError: invalidSections.includes(value),
  }));
  return (
    <View style={useStyles().container}>
      <SegmentedControl
        role="tab"
        label="Sections"
        options={options}
        value={section}
        onChange={onChange}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { paddingBottom: SPACING.gap, backgroundColor: colors.background },
}));
