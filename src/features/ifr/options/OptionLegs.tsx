import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, sizes, spacing } from '../../../config/theme';
import type { IfrOption } from '../../../domain/ifr/ifrOption';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeLeg, formatCruiseRange } from './describeOption';

interface OptionLegsProps {
  readonly option: IfrOption;
  /** The cycle of the airway data, when that is not current. */
  readonly expiredCycle: string | null;
}

/** The option's cruise altitudes, which open into a row for each leg. */
export function OptionLegs({ option, expiredCycle }: OptionLegsProps): ReactElement {
  const { t } = useTranslation('ifr');
  const formatters = useFormatters();
  const { formatQuantity, formatBearing } = formatters;
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = `${t('option.showLegs', { count: option.rows.length })} · ${formatCruiseRange(option, formatters)}`;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <>
      <Touchable
        isRow
        accessibilityLabel={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText variant="caption" style={styles.description}>
          {summary}
        </AppText>
        {expiredCycle !== null && (
          <AppText variant="secondary" tone="caution">
            {t('option.expiredCycle', { cycle: expiredCycle })}
          </AppText>
        )}
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded &&
        option.rows.map(({ waypoint, leg }, legIndex) => (
          <View key={waypoint.id} accessible style={styles.row}>
            <View style={styles.description}>
              <AppText variant="strong">{waypoint.name}</AppText>
              <AppText variant="secondary">{describeLeg(option.route, waypoint, legIndex, formatters)}</AppText>
            </View>
            <View>
              <AppText variant="strong" align="right">
                {formatQuantity('altitude', waypoint.cruiseAltFt)}
              </AppText>
              {leg && (
                <AppText variant="secondary" align="right">
                  {`${formatBearing(leg.courseMagneticDeg, 'M')} · ${formatQuantity('distance', leg.distanceNm)}`}
                </AppText>
              )}
            </View>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: 5,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  description: { flex: 1 },
});
