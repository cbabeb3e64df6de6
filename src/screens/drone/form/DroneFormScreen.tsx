import { zodResolver } from '@hookform/resolvers/zod';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FadeIn } from '../../../components/FadeIn';
import { Screen, ScreenHeader } from '../../../components/layout/Screen';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { applyCliImport } from '../../../domain/drone/cliChanges';
import {
  createFormSchema,
  createFormValues,
  listInvalidSections,
} from '../../../domain/drone/droneForm';
import type { DroneSection } from '../../../domain/drone/labels';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppStore, usePreference } from '../../../store/hooks';
import { selectDrone } from '../../../store/selectors/recordSelectors';
import { SPACING } from '../../../theme/theme';
import { SectionTabs } from '../SectionTabs';
import { DroneFormActions } from './DroneFormActions';
import { GeneralSection } from './GeneralSection';
import { ComponentsSection, NotesSection, PowerSection } from './PartSections';
import { SoftwareSection } from './SoftwareSection';
import type { FormSession } from './formSession';

const SECTIONS: Record<
  DroneSection,
  ComponentType<{ session: FormSession }>
> = {
  general: GeneralSection,
  components: ComponentsSection,
  power: PowerSection,
  software: SoftwareSection,
  notes: NotesSection,
};

function FormTabs(props: {
  section: DroneSection;
  onChange(section: DroneSection): void;
}): ReactElement {
  const { errors } = useFormState();
  return (
    <View style={styles.tabs}>
      <SectionTabs {...props} invalidSections={listInvalidSections(errors)} />
    </View>
  );
}

/** Add drone and Edit drone. It reads no form state itself, so a keystroke does not re-render it. */
export function DroneFormScreen({
  route,
}: ScreenProps<'DroneForm'>): ReactElement {
  const { droneId, draft, cliImport } = route.params;
  const store = useAppStore();
  const preferredUnit = usePreference('weightUnit');
  const [{ session, defaultValues, resolver }] = useState(() => {
    // Read once, so that Save does not re-render the form that it closes.
    const storedDrone = selectDrone(store.getState(), droneId);
    const weightUnit = draft?.weightUnit ?? preferredUnit;
    return {
      session: {
        droneId,
        weightUnit,
        isNew: storedDrone === undefined,
        photoTask: { current: Promise.resolve() },
      },
      defaultValues: createFormValues(storedDrone, weightUnit),
      resolver: zodResolver(createFormSchema(storedDrone, weightUnit)),
    };
  });
  const form = useForm({ defaultValues, resolver, mode: 'onTouched' });
  const [section, setSection] = useState(route.params.section ?? 'general');
  // Remounts the section, which scrolls it to the top, after a blocked Save or an import.
  const [scrollResetCount, setScrollResetCount] = useState(0);
  const { reset, getValues } = form;

  useEffect(() => {
    if (draft) {
      reset({ ...defaultValues, ...draft.values }, { keepDefaultValues: true });
    }
  }, [draft, defaultValues, reset]);

  useEffect(() => {
    if (cliImport) {
      reset(applyCliImport(getValues(), cliImport), {
        keepDefaultValues: true,
      });
      setScrollResetCount(count => count + 1);
    }
  }, [cliImport, getValues, reset]);

  function showFirstError(errors: object): void {
    setSection(listInvalidSections(errors)[0] ?? section);
    setScrollResetCount(count => count + 1);
  }

  const Section = SECTIONS[section];
  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader
            isForm
            title={session.isNew ? 'Add drone' : 'Edit drone'}
          />
        }
        actions={
          <DroneFormActions session={session} onBlocked={showFirstError} />
        }
      >
        <FormTabs section={section} onChange={setSection} />
        <ScreenScrollView key={`${section} ${scrollResetCount}`}>
          <FadeIn style={styles.section}>
            <Section session={session} />
          </FadeIn>
        </ScreenScrollView>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.page },
  section: { gap: SPACING.gap },
});
