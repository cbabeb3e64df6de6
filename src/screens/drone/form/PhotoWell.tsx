import { useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DronePhoto } from '../../../components/drone/DronePhoto';
import { Notice } from '../../../components/Notice';
import type { DroneFormValues } from '../../../domain/drone/droneForm';
import { useAction } from '../../../hooks/useAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsLargeText } from '../../../hooks/useLayout';
import { usePlatform } from '../../../hooks/usePlatform';
import type { PhotoSource } from '../../../platform/types';
import { useAppDispatch } from '../../../store/hooks';
import { saveDraft } from '../../../store/thunks/draftThunks';
import {
  pickPhoto,
  removeUnsavedPhoto,
} from '../../../store/thunks/photoThunks';
import { SPACING } from '../../../theme/theme';
import { createDraft, useDroneForm, type FormSession } from './formSession';

const DENIAL_TITLES: Record<PhotoSource, string> = {
  library: 'Photo access is off',
  camera: 'Camera access is off',
};

function PermissionNotice({ source }: { source: PhotoSource }): ReactElement {
  const { permissions } = usePlatform();
  const openSettings = useAction(
    'Could not open the settings',
    permissions.openSystemSettings,
  );
  return (
    <Notice
      tone="warning"
      title={DENIAL_TITLES[source]}
      message="Quadbay needs it only for this drone’s photo, which stays on your phone. Allow it in the system settings, or save without a photo."
    >
      <Button
        variant="link"
        label="Open system settings"
        onPress={openSettings.run}
      />
    </Notice>
  );
}

export function PhotoWell({ session }: { session: FormSession }): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const { showMessage } = useDialogs();
  const { getValues } = useDroneForm();
  const { isDirty } = useFormState();
  const { field } = useController<DroneFormValues, 'photoUri'>({
    name: 'photoUri',
  });
  const droneClass = useWatch<DroneFormValues, 'droneClass'>({
    name: 'droneClass',
  });
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);

  function replacePhoto(fileName: string | null): void {
    dispatch(removeUnsavedPhoto(session.droneId, getValues('photoUri')));
    field.onChange(fileName);
  }

  const choosePhoto = useAction(
    'Could not add this photo',
    async (source: PhotoSource) => {
      if (isDirty) {
        // Android may kill the process while the camera or the picker is open.
        await dispatch(saveDraft(createDraft(session, getValues())));
      }
      const result = await dispatch(pickPhoto(source));
      setDeniedSource(result.status === 'denied' ? source : null);
      if (result.status === 'stored') {
        replacePhoto(result.fileName);
      } else if (result.status === 'unavailable') {
        await showMessage(
          'No camera available',
          'Choose a photo from the library instead.',
        );
      }
    },
  );

  function startPick(source: PhotoSource): void {
    setActiveSource(source);
    session.photoTask.current = Promise.all([
      session.photoTask.current,
      choosePhoto.run(source),
    ]);
  }

  const busySource = choosePhoto.isRunning ? activeSource : null;
  return (
    <Card>
      <View style={isLargeText ? styles.column : styles.row}>
        <DronePhoto
          fileName={field.value}
          droneClass={droneClass || 'other'}
          label="Photo preview"
          style={isLargeText ? styles.widePhoto : styles.photo}
        />
        <View style={styles.actions}>
          <Button
            variant="link"
            icon="image-outline"
            label="Choose from library"
            isBusy={busySource === 'library'}
            onPress={() => startPick('library')}
          />
          <Button
            variant="link"
            icon="camera-outline"
            label="Take photo"
            isBusy={busySource === 'camera'}
            onPress={() => startPick('camera')}
          />
          <Button
            variant="link"
            icon="trash-can-outline"
            label="Remove"
            isDisabled={field.value === null}
            onPress={() => replacePhoto(null)}
          />
        </View>
      </View>
      {deniedSource && <PermissionNotice source={deniedSource} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  column: { gap: SPACING.gap },
  photo: { width: '35%', aspectRatio: 1 },
  widePhoto: { height: 140 },
  actions: { flexShrink: 1, alignItems: 'flex-start', marginVertical: -10 },
});
