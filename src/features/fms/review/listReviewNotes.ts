import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Merge from 'lucide-react-native/icons/merge';
import MoveRight from 'lucide-react-native/icons/move-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Radar from 'lucide-react-native/icons/radar';
import Split from 'lucide-react-native/icons/split';
import Type from 'lucide-react-native/icons/type';

import type { Tone } from '../../../config/theme';
import { type FmsExport, MAX_PART_POINT_COUNTS } from '../../../domain/fms/fmsExport';
import { type FmsReview, MIN_GTN_SEPARATION_M } from '../../../domain/fms/reviewFmsExport';

interface ReviewNote {
  readonly isApplicable: boolean;
  readonly icon: LucideIcon;
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
}

/** Cautions first. */
export function listReviewNotes(
  { version, parts }: FmsExport,
  review: FmsReview,
  isDraft: boolean,
  t: TFunction<'fms'>,
): ReviewNote[] {
  const omittedItems = review.omittedData.map((item) => t(`review.omitted.${item}`));
  const notes: ReviewNote[] = [
    {
      isApplicable: review.mergeTargets.size > 0,
      icon: Merge,
      tone: 'caution',
      title: t('review.merged.title', { count: review.mergeTargets.size }),
      message: t('review.merged.message', { separationM: MIN_GTN_SEPARATION_M }),
    },
    {
      isApplicable: parts.length > 1,
      icon: Split,
      tone: 'caution',
      title: t('review.split.title', { count: parts.length }),
      message: t('review.split.message', { limit: MAX_PART_POINT_COUNTS[version] }),
    },
    {
      isApplicable: isDraft,
      icon: PencilLine,
      tone: 'caution',
      title: t('review.draft.title'),
      message: t('review.draft.message'),
    },
    {
      isApplicable: review.renamedWaypoints.size > 0,
      icon: Type,
      tone: 'info',
      title: t('review.renamed.title', { count: review.renamedWaypoints.size }),
      message: t(`review.renamed.${version}`),
    },
    {
      isApplicable: review.patternPointCount > 0,
      icon: Radar,
      tone: 'info',
      title: t('review.pattern.title', { count: review.patternPointCount }),
      message: t('review.pattern.message'),
    },
    {
      isApplicable: review.directAirwayLegCount > 0,
      icon: MoveRight,
      tone: 'info',
      title: t('review.directLegs.title', { count: review.directAirwayLegCount }),
      message: t('review.directLegs.message'),
    },
    {
      isApplicable: true,
      icon: CircleOff,
      tone: 'neutral',
      title: t('review.omitted.title', { items: omittedItems.join(', ') }),
      message: t('review.omitted.message'),
    },
  ];
  return notes.filter(({ isApplicable }) => isApplicable);
}
