import type { z } from 'zod';

import type { FormErrors } from '../../components/forms/FormProvider';
import { i18n } from '../../config/i18n/i18n';
import { getIssueFault } from '../../domain/aircraft/aircraftFault';

function describeIssue(issue: z.core.$ZodIssue): string {
  const fault = getIssueFault(issue);
  if (fault) return i18n.t(`errors.${fault}`, { ns: 'aircraft' });
  if (issue.code === 'too_small' && issue.origin === 'number') return i18n.t('errors.tooSmall', { ns: 'aircraft' });
  if (issue.code === 'too_big' && issue.origin === 'number') return i18n.t('errors.tooBig', { ns: 'aircraft' });
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return i18n.t('errors.tooManyRows', { ns: 'aircraft', count: Number(issue.maximum) });
  }
  return i18n.t('field.required');
}

/** Returns the user's text for the first issue of each field. */
export function describeIssues(error: z.ZodError | undefined): FormErrors {
  const errors: FormErrors = {};
  for (const issue of error?.issues ?? []) errors[issue.path.join('.')] ??= describeIssue(issue);
  return errors;
}
