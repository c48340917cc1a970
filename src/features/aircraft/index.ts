export { EnvelopeCard } from './envelope/EnvelopeCard';
