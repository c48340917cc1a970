import { ApiError } from '../../api/ApiError';
import { i18n } from '../../config/i18n/i18n';

/** Returns the text to show for a failed server call: "Needs connection", the provider's message, or the cause. */
export function describeApiError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unknown', { ns: 'account' });
  return error.code === 'providerFailed' ? error.message : i18n.t(`errors.${error.code}`, { ns: 'account' });
}
