import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { snapshotLabelSchema } from '../../domain/snapshot/snapshot';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { renameSnapshot } from '../../store/thunks/snapshotThunks';

export function RenameSnapshotScreen({
  route,
}: ScreenProps<'RenameSnapshot'>): ReactElement {
  const { snapshot } = route.params;
  const dispatch = useAppDispatch();
  const form = useForm({
    defaultValues: { label: snapshot.label },
    resolver: zodResolver(snapshotLabelSchema),
  });
  return (
    <FormScreen
      title="Rename snapshot"
      form={form}
      onSave={({ label }) => dispatch(renameSnapshot(snapshot.id, label))}
    >
      <Card>
        <TextField
          name="label"
          label="Snapshot label"
          autoFocus
          selectTextOnFocus
        />
      </Card>
    </FormScreen>
  );
}
