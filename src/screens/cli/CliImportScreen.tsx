import { useState, type ReactElement } from 'react';
import { useShowToast } from '../../components/Toast';
import type { CliImport } from '../../domain/drone/cliChanges';
import type { ScreenProps } from '../../navigation/routes';
import { CliReview } from './CliReview';
import { CliTextInput, type CliSource } from './CliTextInput';

/** Two steps: get the text, then review what it would change in the form. */
export function CliImportScreen({
  route,
  navigation,
}: ScreenProps<'CliImport'>): ReactElement {
  const { droneId, values } = route.params;
  const showToast = useShowToast();
  const [source, setSource] = useState<CliSource | null>(null);

  function openForm(cliImport: CliImport): void {
    // Returns to the open form, or opens one when the import began in Drone detail.
    navigation.popTo(
      'DroneForm',
      { droneId, cliImport, section: 'software' },
      { merge: true },
    );
    showToast({ message: 'Filled in from the CLI' });
  }

  return source === null ? (
    <CliTextInput onRead={setSource} />
  ) : (
    <CliReview
      source={source}
      values={values}
      onApply={openForm}
      onRestart={() => setSource(null)}
    />
  );
}
