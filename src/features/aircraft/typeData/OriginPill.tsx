import BookOpen from 'lucide-react-native/icons/book-open';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../../components/StatusPill';
import type { Coverage } from '../../../domain/aircraft/dataCoverage';

const ORIGIN_PILLS = {
  manual: { tone: 'success', icon: BookOpen },
  operator: { tone: 'info', icon: Pencil },
  none: { tone: 'neutral', icon: CircleDashed },
} as const;

export function OriginPill({ origin }: Pick<Coverage, 'origin'>): ReactElement {
  const { t } = useTranslation('aircraft');
  return <StatusPill label={t(`typeData.origin.${origin}`)} {...ORIGIN_PILLS[origin]} />;
}
