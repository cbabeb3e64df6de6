import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { DroneClass } from '../../domain/drone/drone';
import { getPhotoPath } from '../../domain/drone/photoPath';
import { usePlatform } from '../../hooks/usePlatform';
import { RADII } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { Airframe } from './Airframe';

interface DronePhotoProps {
  fileName: string | null;
  droneClass: DroneClass;
  /** The accessible name of the photo. */
  label: string;
  style: StyleProp<ViewStyle>;
}

/** Shows the photo, or the class's airframe when there is none or its file is missing. */
export function DronePhoto({
  fileName,
  droneClass,
  label,
  style,
}: DronePhotoProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = usePlatform();
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {fileName === null || fileName === failedFileName ? (
        <Airframe droneClass={droneClass} />
      ) : (
        <Image
          accessible
          accessibilityLabel={label}
          source={{
            uri: fileSystem.getUri(
              getPhotoPath(fileSystem.documentsDirectory, fileName),
            ),
          }}
          recyclingKey={fileName}
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setFailedFileName(fileName)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.accentSurface,
  },
}));
