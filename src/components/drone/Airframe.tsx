import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { AIRFRAME_VIEW_BOX, AIRFRAMES } from '../../domain/drone/airframes';
import type { DroneClass } from '../../domain/drone/drone';
import { useTheme } from '../../theme/ThemeContext';

/** Draws the class's airframe on accentSurface, filling most of its parent. */
export const Airframe = memo(function AirframeView({
  droneClass,
}: {
  droneClass: DroneClass;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="84%" height="84%" viewBox={AIRFRAME_VIEW_BOX}>
      {AIRFRAMES[droneClass].map(({ path, isCutout, ...paint }, index) => {
        const color = isCutout ? colors.accentSurface : colors.accent;
        return (
          <Path
            key={index}
            d={path}
            fill={color}
            stroke={color}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...paint}
          />
        );
      })}
    </Svg>
  );
});
