export { FlightRuntime } from './FlightRuntime';
export { InFlight } from './InFlight';
export { PositionSourceCard } from './position/PositionSourceCard';
export { getFlightContextStore } from './state/flightStore';
export { useEndFlight, useShouldResumeFlight } from './state/useFlightLifecycle';
