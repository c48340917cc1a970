import { colors, flightCategoryColors } from '../../config/theme';
import type { FlightCategory } from '../../domain/weather/flightCategory';

export function getCategoryColor(category: FlightCategory | null): string {
  return category ? flightCategoryColors[category] : colors.textSecondary;
}
