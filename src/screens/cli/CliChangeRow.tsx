import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceIndicator } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { ValueChange } from '../../components/ValueChange';
import type { CliFieldChange } from '../../domain/drone/cliChanges';
import { EMPTY_VALUE } from '../../domain/formatting';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/theme';

interface CliChangeRowProps {
  change: CliFieldChange;
  isAccepted: boolean;
  onToggle(): void;
}

export function CliChangeRow({
  change,
  isAccepted,
  onToggle,
}: CliChangeRowProps): ReactElement {
  const { label, currentText, newText, canApply, proposal } = change;
  const isUnchanged = currentText === newText;
  const values = (
    <View style={styles.values}>
      <AppText variant="label" color="foregroundMuted">
        {isUnchanged ? `${label} · unchanged` : label}
      </AppText>
      {isUnchanged ? (
        <AppText>{newText}</AppText>
      ) : (
        <ValueChange before={currentText || EMPTY_VALUE} after={newText} />
      )}
    </View>
  );
  return (
    <View style={styles.container}>
      {canApply ? (
        <Touchable
          role="checkbox"
          aria-label={`${label}: from ${currentText || 'empty'} to ${newText}`}
          aria-checked={isAccepted}
          onPress={onToggle}
          style={styles.row}
        >
          {values}
          <ChoiceIndicator role="checkbox" isChecked={isAccepted} />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {values}
        </View>
      )}
      {proposal.problem && (
        <Notice tone="danger" title="Not applied" message={proposal.problem} />
      )}
      {!proposal.problem &&
        proposal.notices.map(notice => (
          <Notice key={notice} message={notice} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small, paddingVertical: 10 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  values: { flex: 1, gap: 2 },
});
