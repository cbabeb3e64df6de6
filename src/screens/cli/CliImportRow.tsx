import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import type { DroneFormValues } from '../../domain/drone/droneForm';
import { useAppNavigation } from '../../navigation/routes';

interface CliImportRowProps {
  droneId: string;
  /** Returns the values that the review shows as current. */
  getValues(): DroneFormValues;
}

export function CliImportRow({
  droneId,
  getValues,
}: CliImportRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title="Import from CLI"
      detail="Fill in firmware and rates from a diff"
      icon="console-line"
      onPress={() =>
        navigation.navigate('CliImport', { droneId, values: getValues() })
      }
    />
  );
}
