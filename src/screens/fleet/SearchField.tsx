import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCardFrame } from '../../components/Card';
import { AppTextInput } from '../../components/form/AppTextInput';
import { INPUT_HEIGHT } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { searchTextChanged } from '../../store/slices/sessionSlice';
import { prepareSearch } from '../../store/thunks/searchThunks';
import { RADII, SPACING } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';

export function SearchField(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(state => state.session.searchText);
  return (
    <View style={styles.box}>
      <Icon name="magnify" color="foregroundMuted" />
      <AppTextInput
        role="searchbox"
        aria-label="Search"
        placeholder={
          useIsLargeText() ? 'Search' : 'Search name, parts or notes'
        }
        autoCapitalize="none"
        returnKeyType="search"
        value={searchText}
        onFocus={() => dispatch(prepareSearch())}
        onChangeText={text => dispatch(searchTextChanged(text))}
      />
      {searchText !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          color="foregroundMuted"
          onPress={() => dispatch(searchTextChanged(''))}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  box: {
    ...getCardFrame(theme),
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gap,
    borderRadius: RADII.input,
  },
}));
