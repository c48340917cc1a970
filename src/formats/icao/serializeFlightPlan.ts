import { type FlightPlanMessage, INDICATORS } from './flightPlanMessage';

/** Matches the words that fit an AFTN line of 69 characters. */
const LINE_PATTERN = /\S.{0,68}(?= |$)|\S+/g;

export function serializeFlightPlan(message: FlightPlanMessage): string {
  const otherInformation = INDICATORS.flatMap((indicator) => {
    const value = message.otherInformation[indicator];
    return value ? `${indicator}/${value}` : [];
  });
  const items = [
    `(FPL-${message.identification}-${message.flightRules}${message.flightType}`,
    `-${message.aircraftType}/${message.wakeCategory}-${message.equipment}/${message.surveillance}`,
    `-${message.departure}${message.departureTime}`,
    `-${message.route}`,
    `-${[message.destination + message.totalTime, ...message.alternates].join(' ')}`,
    `-${otherInformation.join(' ') || '0'})`,
  ];
  return items.flatMap((item) => item.match(LINE_PATTERN) ?? []).join('\n');
}
