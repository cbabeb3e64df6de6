import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { LoadingIndicator } from '../../components/QueryFallback';
import { getToday } from '../../domain/dates';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { todayChanged } from '../../store/slices/sessionSlice';
import { startApp } from '../../store/thunks/startupThunks';
import { createStylesHook } from '../../theme/ThemeContext';
import { FailureScreen } from './FailureScreen';

/** Loads the fleet, and shows its children once that has succeeded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const startup = useAppSelector(state => state.session.startup);

  useEffect(() => {
    dispatch(startApp());
    // The app can stay in the background for days.
    const subscription = AppState.addEventListener('change', () =>
      dispatch(todayChanged(getToday())),
    );
    return () => subscription.remove();
  }, [dispatch]);

  switch (startup.status) {
    case 'ready':
      return children;
    case 'failed':
      return (
        <FailureScreen
          {...startup.error}
          actionLabel="Retry"
          onAction={() => dispatch(startApp())}
        />
      );
    case 'loading':
      return (
        <View style={styles.loading}>
          <LoadingIndicator />
        </View>
      );
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  loading: { flex: 1, backgroundColor: colors.background },
}));
