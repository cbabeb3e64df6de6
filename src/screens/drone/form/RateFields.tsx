import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/form/TextField';
import { Columns } from '../../../components/layout/Stack';
import { LegendItem } from '../../../components/LineChart';
import { getAxisLegend } from '../../../components/rates/RateChart';
import {
  AXES,
  AXIS_LABELS,
  RATE_COLUMN_KEYS,
  RATE_TYPE_DEFINITIONS,
  THROTTLE_EXPO_COLUMN,
  type RateColumn,
} from '../../../domain/rates/rateTypes';
import {
  getFirmwareWarning,
  parseRateInput,
} from '../../../domain/rates/rateValues';
import { useIsLargeText } from '../../../hooks/useLayout';
import { useDroneForm } from './formSession';

function RateField({
  column,
  ...props
}: TextFieldProps & { column: RateColumn }): ReactElement {
  const { value } = parseRateInput(useWatch({ name: props.name }), column);
  const warning =
    typeof value === 'number' ? getFirmwareWarning(value, column) : null;
  return (
    <TextField
      selectTextOnFocus
      inputMode="decimal"
      warning={warning}
      {...props}
    />
  );
}

/** The nine axis values under the rate type's own labels, then throttle expo. */
export function RateFields(): ReactElement {
  const rateType = useWatch({
    control: useDroneForm().control,
    name: 'rates.rateType',
  });
  const { columns } = RATE_TYPE_DEFINITIONS[rateType];
  // Stacked fields each carry their label. Side by side, the labels are a row of their
  // own, so that one that wraps does not push its field down.
  const isStacked = useIsLargeText();
  return (
    <>
      {AXES.map(axis => (
        <View key={axis} style={styles.axis}>
          <LegendItem {...getAxisLegend(axis)} />
          {!isStacked && (
            <Columns>
              {RATE_COLUMN_KEYS.map(key => (
                <AppText
                  key={key}
                  aria-hidden
                  variant="caption"
                  color="foregroundMuted"
                  style={styles.heading}
                >
                  {columns[key].label}
                </AppText>
              ))}
            </Columns>
          )}
          <Columns>
            {RATE_COLUMN_KEYS.map(key => (
              <RateField
                key={key}
                name={`rates.${axis}.${key}`}
                column={columns[key]}
                label={isStacked ? columns[key].label : undefined}
                aria-label={`${AXIS_LABELS[axis]} ${columns[key].label}`}
              />
            ))}
          </Columns>
        </View>
      ))}
      <RateField
        name="rates.throttleExpo"
        column={THROTTLE_EXPO_COLUMN}
        label={THROTTLE_EXPO_COLUMN.label}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 'auto', letterSpacing: -0.2 },
  axis: { gap: 4 },
});
