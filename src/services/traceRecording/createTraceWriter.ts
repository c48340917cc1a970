import { type FixArrival, shouldAcceptFix } from '../../domain/position/fixAge';
import type { PositionFix } from '../../domain/position/positionFix';
import { computeSeaLevelAltitudeFt, loadGeoid } from '../../domain/position/seaLevelAltitude';
import { createTraceSampler, type TraceSample } from '../../domain/traces/createTraceSampler';
import type { TracePoint } from '../../domain/traces/trace';
import { MS_PER_MINUTE } from '../../domain/units/conversionFactors';
import { parseTracePoints, serializeTracePoints } from '../../formats/trace/tracePointsFile';
import type { Clock } from '../clock/Clock';
import { createSteadyClock } from '../clock/createSteadyClock';
import type { FileStore } from '../files/FileStore';
import type { TraceWriter, TraceWriterEvent } from './TraceRecording';

/** Holds the open trace's path, for a process that the system launches only to run the background task. */
const OPEN_TRACE_POINTER_PATH = 'openTrace.txt';
/** A larger difference between the times of one batch is a step in the receiver's clock. */
const MAX_BATCH_DURATION_MS = 30 * MS_PER_MINUTE;

interface OpenTrace {
  readonly pointsPath: string;
  readonly points: TracePoint[];
  readonly samplePoint: ReturnType<typeof createTraceSampler>;
  writtenPointCount: number;
  /** True when an interrupted write may have left the last line unterminated. */
  needsLineBreak: boolean;
}

/** Returns a function that runs operations one at a time, in call order. */
function createSerialQueue(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}

async function readOptionalText(fileStore: FileStore, path: string): Promise<string> {
  return (await fileStore.getFileSize(path)) === null ? '' : fileStore.readText(path);
}

async function loadTrace(fileStore: FileStore, pointsPath: string): Promise<OpenTrace> {
  const text = await readOptionalText(fileStore, pointsPath);
  const points = parseTracePoints(text);
  return {
    pointsPath,
    points,
    samplePoint: createTraceSampler(points.at(-1) ?? null),
    writtenPointCount: points.length,
    needsLineBreak: text !== '' && !text.endsWith('\n'),
  };
}

/** The newest fix takes `receivedAtMs`; the source's own times give only the spacing of the others. */
async function convertFixesToSamples(fixes: readonly PositionFix[], receivedAtMs: number): Promise<TraceSample[]> {
  const geoid = fixes.some((fix) => fix.altitudeDatum === 'ellipsoid') ? await loadGeoid() : null;
  const newestTimeMs = fixes.at(-1)?.timeMs ?? null;
  return fixes.map((fix) => {
    const ageMs = newestTimeMs === null || fix.timeMs === null ? 0 : newestTimeMs - fix.timeMs;
    const t = ageMs > 0 && ageMs <= MAX_BATCH_DURATION_MS ? receivedAtMs - Math.round(ageMs) : receivedAtMs;
    return { t, lat: fix.lat, lon: fix.lon, altFt: computeSeaLevelAltitudeFt(fix, geoid), gsKt: fix.gsKt };
  });
}

export function createTraceWriter(fileStore: FileStore, clock: Clock): TraceWriter {
  const steadyClock = createSteadyClock(clock);
  const listeners = new Set<(event: TraceWriterEvent) => void>();
  // Separate queues, so that a slow write does not delay sampling and the next write takes all that has accumulated.
  const enqueueOperation = createSerialQueue();
  const enqueueWrite = createSerialQueue();
  let lastAcceptedFix: FixArrival | null = null;
  /** Undefined until the pointer file has been read. */
  let currentTrace: OpenTrace | null | undefined;

  function emitEvent(event: TraceWriterEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  async function selectTrace(pointsPath: string): Promise<OpenTrace> {
    currentTrace = await loadTrace(fileStore, pointsPath);
    const lastPoint = currentTrace.points.at(-1);
    if (lastPoint) steadyClock.advanceTo(lastPoint.t);
    return currentTrace;
  }

  async function getCurrentTrace(): Promise<OpenTrace | null> {
    if (currentTrace !== undefined) return currentTrace;
    const pointsPath = await readOptionalText(fileStore, OPEN_TRACE_POINTER_PATH);
    currentTrace = pointsPath === '' ? null : await selectTrace(pointsPath);
    return currentTrace;
  }

  async function writePendingPoints(trace: OpenTrace): Promise<void> {
    const pendingPoints = trace.points.slice(trace.writtenPointCount);
    if (pendingPoints.length === 0) return;

    const text = (trace.needsLineBreak ? '\n' : '') + serializeTracePoints(pendingPoints);
    trace.needsLineBreak = true;
    await fileStore.appendFile(trace.pointsPath, text);
    trace.needsLineBreak = false;
    trace.writtenPointCount += pendingPoints.length;
    emitEvent({ kind: 'writeSucceeded' });
  }

  async function sampleFixes(fixes: readonly PositionFix[], receivedAtMs: number): Promise<OpenTrace | null> {
    const trace = await getCurrentTrace();
    if (!trace) return null;

    for (const sample of await convertFixesToSamples(fixes, receivedAtMs)) {
      const point = trace.samplePoint(sample);
      if (!point) continue;
      trace.points.push(point);
      emitEvent({ kind: 'point', point });
    }
    return trace;
  }

  return {
    openTrace: (pointsPath) =>
      enqueueOperation(async () => {
        if (currentTrace?.pointsPath === pointsPath) return [...currentTrace.points];
        // Selected first, so that sampling continues in memory when the disk is full.
        const { points } = await selectTrace(pointsPath);
        await fileStore.writeFile(OPEN_TRACE_POINTER_PATH, pointsPath);
        return [...points];
      }),

    async recordFixes(source, fixes) {
      const arrival = { source, receivedAtMs: steadyClock.getTimeMs() };
      if (!shouldAcceptFix(lastAcceptedFix, arrival)) return;
      lastAcceptedFix = arrival;
      try {
        const trace = await enqueueOperation(() => sampleFixes(fixes, arrival.receivedAtMs));
        if (trace) await enqueueWrite(() => writePendingPoints(trace));
      } catch {
        emitEvent({ kind: 'writeFailed' });
      }
    },

    closeTrace: () =>
      enqueueOperation(async () => {
        const trace = await getCurrentTrace();
        if (!trace) return [];
        await enqueueWrite(() => writePendingPoints(trace));
        await fileStore.deleteFile(OPEN_TRACE_POINTER_PATH);
        currentTrace = null;
        return trace.points;
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
