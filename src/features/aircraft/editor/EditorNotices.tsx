import { useFormikContext } from 'formik';
import isEqual from 'lodash.isequal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { Aircraft } from '../../../domain/aircraft/aircraft';
import { ReadOnlyNotice } from '../../account';
import type { AircraftDraft } from './aircraftDraft';
import { listInvalidFields } from './editorSections';

export function EditorNotices({ storedAircraft }: { readonly storedAircraft: Aircraft | null }): ReactElement {
  const { t } = useTranslation('aircraft');
  const { errors, submitCount, initialValues, resetForm } = useFormikContext<AircraftDraft>();
  const invalidFieldNames = listInvalidFields(errors).map((key) => t(`fields.${key}`));

  return (
    <>
      <ReadOnlyNotice />
      {storedAircraft && !isEqual(storedAircraft, initialValues) && (
        <Notice
          tone="caution"
          title={t('editor.changedElsewhereTitle')}
          message={t('editor.changedElsewhereMessage')}
          action={{ label: t('editor.loadChanges'), onPress: () => resetForm({ values: storedAircraft }) }}
        />
      )}
      {submitCount > 0 && invalidFieldNames.length > 0 && (
        <Notice
          tone="danger"
          title={t('editor.notSaved')}
          message={t('editor.checkFields', { fields: invalidFieldNames.join(', ') })}
        />
      )}
    </>
  );
}
