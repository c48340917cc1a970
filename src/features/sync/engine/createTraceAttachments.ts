import { POINTS_PER_TRACE_CHUNK, traceFormat } from '../../../contract/recordFormats';
import type { Trace, TracePoint } from '../../../domain/traces/trace';
import { getTracePointsPath, parseTracePoints, serializeTracePoints } from '../../../formats/trace/tracePointsFile';
import type { FileStore } from '../../../services/files/FileStore';
import type { AttachmentStorage } from './syncContext';

/** A trace's attachments are consecutive chunks of its points file. */
export function createTraceAttachments(fileStore: FileStore, userDirectory: string): AttachmentStorage<Trace> {
  /** Resolves with null when the file lacks any of the trace's points. */
  async function readCompletePoints({ id, pointCount }: Trace): Promise<TracePoint[] | null> {
    const path = getTracePointsPath(userDirectory, id);
    if ((await fileStore.getFileSize(path)) === null) return null;
    const points = parseTracePoints(await fileStore.readText(path));
    return points.length === pointCount ? points : null;
  }

  return {
    async readAttachments(trace) {
      const points = await readCompletePoints(trace);
      if (points === null) return new Map();
      return new Map(
        traceFormat.listAttachmentNames(trace).map((name, chunkIndex) => {
          const startIndex = chunkIndex * POINTS_PER_TRACE_CHUNK;
          return [name, serializeTracePoints(points.slice(startIndex, startIndex + POINTS_PER_TRACE_CHUNK))];
        }),
      );
    },

    hasAttachments: async (trace) => (await readCompletePoints(trace)) !== null,

    async saveAttachments(trace, bodies) {
      const text = bodies.join('');
      if (parseTracePoints(text).length !== trace.pointCount) return false;
      await fileStore.writeFile(getTracePointsPath(userDirectory, trace.id), text);
      return true;
    },

    deleteAttachments: (traceId) => fileStore.deleteFile(getTracePointsPath(userDirectory, traceId)),
  };
}
