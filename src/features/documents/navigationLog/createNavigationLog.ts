import { type DocumentContext, t } from '../documentContext';
import { createProfileFigure } from '../figures/createProfileFigure';
import { createRouteSketch } from '../figures/createRouteSketch';
import type { Section } from '../layout/documentContent';
import { createDataTable } from '../sections/createDataTable';
import { createHoverTable } from '../sections/createHoverTable';
import { createSignatureTable } from '../sections/createSignatureTable';
import { createSummaryCell, createSummaryTable } from '../sections/createSummaryTable';
import { createWarningTable } from '../sections/createWarningTable';
import { createFrequencyTable } from './createFrequencyTable';
import { createLegTable } from './createLegTable';
import { createWeatherTable } from './createWeatherTable';
import { createAlternateTable, createFuelTable } from './fuelTables';
import { listSearchTables } from './listSearchTables';

export function createNavigationLog(context: DocumentContext): Section[] {
  const { plan, firstTakeOff, formatQuantity, formatDuration } = context;
  const { totals } = plan;
  const figures = [
    createSummaryCell(t('missions:totals.distance'), formatQuantity('distance', totals.distanceNm)),
    createSummaryCell(t('summary.flightTime'), formatDuration(totals.flightTimeMin)),
    createSummaryCell(
      t('performance:details.takeOffFuel'),
      formatQuantity('fuel', firstTakeOff.fuelKg, { rounding: 'down' }),
    ),
    createSummaryCell(
      t('missions:totals.landingFuel'),
      formatQuantity('fuel', totals.landingFuelKg, { rounding: 'down' }),
    ),
    createSummaryCell(
      t('performance:totals.takeOffWeight'),
      formatQuantity('weight', firstTakeOff.weightKg, { rounding: 'up' }),
    ),
    createSummaryCell(t('summary.personsAtTakeOff'), String(firstTakeOff.load.personCount)),
  ];
  return [
    createSummaryTable(figures, context),
    createDataTable(context),
    createWarningTable({ hasCautions: true }, context),
    { figures: [createRouteSketch(context), createProfileFigure(context)], heightPx: 164 },
    createLegTable(context),
    createFuelTable(context),
    createAlternateTable(context),
    createHoverTable(context),
    ...listSearchTables(context),
    createFrequencyTable(context),
    createWeatherTable(context),
    createSignatureTable(['commander']),
  ];
}
