export { DIMMED_HELICOPTER_SYMBOL, HELICOPTER_SYMBOL } from './helicopterSymbol';
export { TraceLayer } from './TraceLayer';
export { TraceList } from './TraceList';
export { TraceReplay } from './replay/TraceReplay';
