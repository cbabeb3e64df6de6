import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { AppTextInput } from '../../components/form/AppTextInput';
import { Field } from '../../components/form/Field';
import { BarButton, CancelButton } from '../../components/layout/ActionBar';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ListRow } from '../../components/ListRow';
import type { CliOutput } from '../../domain/cli/parseCliOutput';
import { readCliText } from '../../domain/cli/readCliText';
import { removeNullCharacters } from '../../domain/input/removeNullCharacters';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch } from '../../store/hooks';
import { pickCliText } from '../../store/thunks/snapshotThunks';
import { FONTS, TEXT_VARIANTS } from '../../theme/theme';

export interface CliSource {
  text: string;
  output: CliOutput;
}

export function CliTextInput({
  onRead,
}: {
  onRead(source: CliSource): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { clipboard } = usePlatform();
  const [typedText, setTypedText] = useState('');

  const read = useAction(
    'Could not read this text',
    async (getText: () => Promise<string | null>) => {
      const rawText = await getText();
      if (rawText !== null) {
        const text = removeNullCharacters(rawText);
        onRead({ text, output: readCliText(text) });
      }
    },
  );

  return (
    <Screen
      header={<ScreenHeader isForm title="Import from CLI" />}
      actions={
        <>
          <CancelButton />
          <BarButton
            label="Review"
            isDisabled={typedText === ''}
            isBusy={read.isRunning}
            onPress={() => read.run(async () => typedText)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <AppText color="foregroundMuted">
          In the configurator’s CLI tab, type{' '}
          <AppText variant="strong">diff all</AppText> and copy or save
          everything it prints. A diff or dump from Betaflight, EmuFlight or
          INAV works.
        </AppText>
        <RowGroup>
          <ListRow
            title="Paste from clipboard"
            icon="content-paste"
            onPress={() => read.run(clipboard.getText)}
          />
          <ListRow
            title="Choose a file"
            icon="file-document-outline"
            onPress={() => read.run(() => dispatch(pickCliText()))}
          />
        </RowGroup>
        <Card>
          <Field
            label="CLI text"
            hint="You review every value before anything changes."
          >
            <AppTextInput
              multiline
              aria-label="CLI text"
              autoCapitalize="none"
              spellCheck={false}
              placeholder="# diff all"
              value={typedText}
              onChangeText={setTypedText}
              style={styles.input}
            />
          </Field>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.monospace, fontSize: TEXT_VARIANTS.code.fontSize },
});
