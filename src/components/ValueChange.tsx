import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An old value, an arrow and the new value. */
export function ValueChange({
  before,
  after,
}: {
  before: string;
  after: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color="foregroundMuted">{before}</AppText>
      <View style={styles.after}>
        <Icon name="arrow-right" size={16} color="foregroundMuted" />
        <AppText variant="strong">{after}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 4,
  },
  after: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
