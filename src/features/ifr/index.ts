export { FlightPlanSheet } from './flightPlan/FlightPlanSheet';
export { IfrOptions } from './options/IfrOptions';
export { RouteTextResult } from './routeText/RouteTextResult';
