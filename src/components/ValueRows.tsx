import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldRow } from '../domain/drone/fieldRows';
import { EMPTY_VALUE } from '../domain/formatting';
import { useIsLargeText, useIsNarrowWindow } from '../hooks/useLayout';
import { SPACING } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { CARD_PADDING, getCardFrame, RowGroup } from './Card';

export function ValueRow({ label, value }: FieldRow): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText color="foregroundMuted">{label}</AppText>
      <AppText
        variant="strong"
        color={value ? 'foreground' : 'foregroundMuted'}
      >
        {value || EMPTY_VALUE}
      </AppText>
    </View>
  );
}

export function ValueRows({ rows }: { rows: FieldRow[] }): ReactElement {
  return (
    <RowGroup>
      {rows.map(row => (
        <ValueRow key={row.label} {...row} />
      ))}
    </RowGroup>
  );
}

/** Shows each value as a large number, followed by its unit if it has one. */
export function FigureTiles({ rows }: { rows: FieldRow[] }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  if (useIsLargeText()) {
    return <ValueRows rows={rows} />;
  }
  return (
    <View style={styles.tiles}>
      {rows.map(({ label, value }) => {
        const [figure, unit] = value.split(' ');
        return (
          <View
            accessible
            key={label}
            style={[styles.tile, isNarrow && styles.narrowTile]}
          >
            <AppText
              variant="title"
              color={value ? 'foreground' : 'foregroundMuted'}
            >
              {figure || EMPTY_VALUE}
              {unit && (
                <AppText
                  variant="detail"
                  color="foregroundMuted"
                >{` ${unit}`}</AppText>
              )}
            </AppText>
            <AppText variant="detail" color="foregroundMuted">
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.page,
    paddingVertical: SPACING.gap,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  narrowTile: { paddingHorizontal: SPACING.small },
  tile: {
    ...getCardFrame(theme),
    flexGrow: 1,
    paddingHorizontal: CARD_PADDING - 2,
    paddingVertical: 10,
  },
}));
