import { useFormik } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { useFieldValidity } from '../../../components/fields/useFieldValidity';
import { FormattersProvider } from '../../../components/FormattersProvider';
import { FormProvider } from '../../../components/forms/FormProvider';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useShowToast } from '../../../components/overlays/ToastProvider';
import { spacing } from '../../../config/theme';
import type { Aircraft } from '../../../domain/aircraft/aircraft';
import type { TypeModel } from '../../../domain/aircraft/typeModel';
import { getTypeModel } from '../../../domain/aircraft/typeModels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useUserScope } from '../../../hooks/useUserScope';
import { useSubscription } from '../../account';
import { getMissionStore, useRecords } from '../../records';
import { listPlannedMissions, saveAircraft } from '../aircraftRecords';
import { describeIssues } from '../describeIssues';
import { TypePicker } from '../typeData/TypePicker';
import { getTypeDefaults, parseAircraftDraft, type AircraftDraft } from './aircraftDraft';
import { DeleteAircraftButton } from './DeleteAircraftButton';
import { EditorNotices } from './EditorNotices';
import { EDITOR_SECTIONS, getFieldSection, listInvalidFields, type EditorSection } from './editorSections';
import { BalanceSection } from './sections/BalanceSection';
import { CabinSection } from './sections/CabinSection';
import { CrewSection } from './sections/CrewSection';
import { HoverSection } from './sections/HoverSection';
import { ProfileSection } from './sections/ProfileSection';
import { useEditorExit } from './useEditorExit';

interface AircraftFormProps {
  readonly initialDraft: AircraftDraft;
  /** Null for a new aircraft. */
  readonly storedAircraft: Aircraft | null;
}

export function AircraftForm({ initialDraft, storedAircraft }: AircraftFormProps): ReactElement {
  const { t } = useTranslation(['aircraft', 'common']);
  const scope = useUserScope();
  const showToast = useShowToast();
  const { goBack } = useAppNavigation();
  const isReadOnly = !useSubscription().isActive;
  const plannedCount = listPlannedMissions(useRecords(getMissionStore), initialDraft.id).length;
  const scrollRef = useRef<ScrollView>(null);
  const [section, setSection] = useState<EditorSection>('profile');
  const [isPickingType, setIsPickingType] = useState(false);
  const validity = useFieldValidity();
  const formik = useFormik<AircraftDraft>({
    initialValues: initialDraft,
    validate: (draft) => describeIssues(parseAircraftDraft(draft).error),
    onSubmit: saveDraft,
  });
  const { discardDialog, closeEditor } = useEditorExit(formik.dirty || validity.hasInvalidField);
  useBackHandler(() => setIsPickingType(false), isPickingType);
  const typeModel = getTypeModel(formik.values.typeModelId);

  function saveDraft(draft: AircraftDraft): void {
    const { data: aircraft } = parseAircraftDraft(draft);
    if (!aircraft) return;
    const count = saveAircraft(scope, aircraft);
    showToast({
      message: t(count > 0 ? 'editor.savedWithDrafts' : 'editor.saved', { registration: aircraft.registration, count }),
    });
    formik.resetForm({ values: aircraft });
    closeEditor();
  }

  /** Text that is not a valid number exists only in its field, so that field must stay mounted. */
  function runWhenFieldsAreValid(runAction: () => void): void {
    if (validity.hasInvalidField) showToast({ message: t('editor.correctField'), tone: 'danger' });
    else runAction();
  }

  async function submitDraft(): Promise<void> {
    const [invalidField] = listInvalidFields(await formik.validateForm());
    if (invalidField) {
      setSection(getFieldSection(invalidField));
      scrollRef.current?.scrollTo({ y: 0 });
    }
    await formik.submitForm();
  }

  function changeType(nextTypeModel: TypeModel): void {
    if (nextTypeModel !== typeModel) void formik.setValues({ ...formik.values, ...getTypeDefaults(nextTypeModel) });
    setIsPickingType(false);
  }

  const openSection = (nextSection: EditorSection): void => runWhenFieldsAreValid(() => setSection(nextSection));
  const title = storedAircraft?.registration ?? t('editor.newTitle');
  if (isPickingType) {
    return (
      <>
        <ScreenHeader title={title} subtitle={t('editor.chooseType')} onBack={() => setIsPickingType(false)} />
        <TypePicker selectedTypeModelId={typeModel.id} onSelect={changeType} />
        {discardDialog}
      </>
    );
  }

  const subtitle =
    formik.dirty && plannedCount > 0
      ? t('editor.returnsToDraft', { count: plannedCount })
      : `${typeModel.manufacturer} ${typeModel.name}`;
  return (
    <FormattersProvider fuelDensityKgPerL={formik.values.fuelDensityKgPerL}>
      <ScreenHeader title={title} subtitle={subtitle} onBack={goBack}>
        {!isReadOnly && storedAircraft && <DeleteAircraftButton aircraft={storedAircraft} onDeleted={closeEditor} />}
        {!isReadOnly && (
          <Button variant="primary" label={t('common:save')} onPress={() => runWhenFieldsAreValid(submitDraft)} />
        )}
      </ScreenHeader>
      <SegmentedControl
        isLabelHidden
        label={t('editor.section')}
        options={EDITOR_SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={openSection}
        style={styles.sections}
      />
      <FormProvider formik={formik} validity={validity} isReadOnly={isReadOnly}>
        <ScrollContent key={section} ref={scrollRef}>
          <EditorNotices storedAircraft={storedAircraft} />
          {section === 'profile' && (
            <ProfileSection
              typeModel={typeModel}
              onOpenSection={openSection}
              onChangeType={() => runWhenFieldsAreValid(() => setIsPickingType(true))}
            />
          )}
          {section === 'balance' && <BalanceSection typeModel={typeModel} />}
          {section === 'cabin' && <CabinSection typeModel={typeModel} />}
          {section === 'hover' && <HoverSection typeModel={typeModel} />}
          {section === 'crew' && <CrewSection typeModel={typeModel} />}
        </ScrollContent>
      </FormProvider>
      {discardDialog}
    </FormattersProvider>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
