import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Query } from '../hooks/useQuery';
import { useTheme } from '../theme/ThemeContext';
import { Button } from './Button';
import { Notice } from './Notice';

export function LoadingIndicator(): ReactElement {
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      color={useTheme().colors.accent}
      style={styles.indicator}
    />
  );
}

/** The loading and failed states of a query that has no data yet. */
export function QueryFallback({
  query,
}: {
  query: Omit<Query<unknown>, 'data'>;
}): ReactElement {
  if (!query.hasFailed) {
    return <LoadingIndicator />;
  }
  return (
    <Notice
      tone="danger"
      title="Could not load this"
      message="Your data has not been touched."
    >
      <Button variant="link" label="Retry" onPress={query.retry} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: 24 },
});
