import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Preferences } from '../domain/preferences/preferences';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): Preferences[Key] {
  return useAppSelector(state => state.preferences[key]);
}

export function useToday(): string {
  return useAppSelector(state => state.session.today);
}
