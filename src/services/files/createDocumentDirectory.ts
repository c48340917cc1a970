import { type DocumentFormat, type ParsedDocument, parseDocument, serializeDocument } from './documentFormat';
import type { FileStore } from './FileStore';

export interface FileProblem {
  readonly path: string;
  readonly reason: 'unreadable' | 'newerFormat';
}

export interface DocumentDirectoryOptions<Content> extends DocumentFormat<Content> {
  readonly fileStore: FileStore;
  readonly directory: string;
  readonly onProblem?: (problem: FileProblem) => void;
}

export interface DocumentDirectory<Content> {
  listNames(): Promise<string[]>;
  /** Returns the newest valid generation, or null when there is none or a newer app version wrote the document. */
  readDocument(name: string): Promise<Content | null>;
  /** Rejects when `content` fails the schema, the write fails, or a newer app version wrote the document. */
  writeDocument(name: string, content: Content): Promise<void>;
  deleteDocument(name: string): Promise<void>;
}

interface Generation {
  readonly number: number;
  readonly path: string;
  /** Null until the file has been read. */
  status: ParsedDocument<unknown>['status'] | null;
}

const GENERATION_FILE_NAME = /^(.+)\.(\d+)\.json$/;
const RETAINED_GENERATION_COUNT = 2;

/** Groups the directory's files by document name, newest generation first. */
async function listGenerations(fileStore: FileStore, directory: string): Promise<Map<string, Generation[]>> {
  const generationsByName = new Map<string, Generation[]>();
  for (const fileName of await fileStore.listDirectory(directory)) {
    const [, name, number] = GENERATION_FILE_NAME.exec(fileName) ?? [];
    if (!name) continue;
    const generation = { number: Number(number), path: `${directory}/${fileName}`, status: null };
    const generations = [...(generationsByName.get(name) ?? []), generation];
    generationsByName.set(
      name,
      generations.sort((left, right) => right.number - left.number),
    );
  }
  return generationsByName;
}

/**
 * Stores JSON documents as `<name>.<generation>.json`. The device file system has no atomic replace, so each write
 * creates a new generation and retains the previous valid one. Only valid files are ever deleted.
 */
export function createDocumentDirectory<Content>(
  options: DocumentDirectoryOptions<Content>,
): DocumentDirectory<Content> {
  const { fileStore, directory, onProblem } = options;
  const lastOperationByName = new Map<string, Promise<unknown>>();
  let indexPromise: Promise<Map<string, Generation[]>> | null = null;

  function loadIndex(): Promise<Map<string, Generation[]>> {
    indexPromise ??= listGenerations(fileStore, directory).catch((error: unknown) => {
      indexPromise = null;
      throw error;
    });
    return indexPromise;
  }

  /** Runs the operations of one document in call order. `operation` may mutate `generations`. */
  function enqueueOperation<Result>(
    name: string,
    operation: (generations: Generation[]) => Promise<Result>,
  ): Promise<Result> {
    async function runOperation(): Promise<Result> {
      const index = await loadIndex();
      const generations = index.get(name) ?? [];
      index.set(name, generations);
      return operation(generations);
    }
    const result = (lastOperationByName.get(name) ?? Promise.resolve()).then(runOperation, runOperation);
    lastOperationByName.set(
      name,
      result.then(
        () => null,
        () => null,
      ),
    );
    return result;
  }

  async function readGeneration(generation: Generation): Promise<ParsedDocument<Content>> {
    const text = await fileStore.readText(generation.path).catch(() => '');
    const document = parseDocument(text, options);
    generation.status = document.status;
    return document;
  }

  async function validateGenerations(generations: readonly Generation[]): Promise<void> {
    await Promise.all(generations.filter(({ status }) => status === null).map(readGeneration));
    const newerFile = generations.find(({ status }) => status === 'newerFormat');
    if (newerFile) throw new Error(`${newerFile.path} has a formatVersion above ${options.formatVersion}`);
  }

  async function pruneGenerations(generations: Generation[], retainedCount: number): Promise<void> {
    const obsoleteGenerations = generations.filter(({ status }) => status === 'valid').slice(retainedCount);
    // Oldest first, so that an interruption never exposes outdated content.
    for (const generation of obsoleteGenerations.reverse()) {
      await fileStore.deleteFile(generation.path);
      generations.splice(generations.indexOf(generation), 1);
    }
  }

  return {
    listNames: async () =>
      [...(await loadIndex())].filter(([, generations]) => generations.length > 0).map(([name]) => name),

    readDocument: (name) =>
      enqueueOperation(name, async (generations) => {
        for (const generation of generations) {
          const document = await readGeneration(generation);
          if (document.status === 'valid') return document.content;
          onProblem?.({ path: generation.path, reason: document.status });
          if (document.status === 'newerFormat') return null;
        }
        return null;
      }),

    writeDocument: (name, content) =>
      enqueueOperation(name, async (generations) => {
        const text = serializeDocument(options.schema.parse(content), options);
        await validateGenerations(generations);
        const number = (generations[0]?.number ?? 0) + 1;
        const path = `${directory}/${name}.${number}.json`;
        try {
          await fileStore.writeFile(path, text);
        } catch (error) {
          await fileStore.deleteFile(path);
          throw error;
        }
        generations.unshift({ number, path, status: 'valid' });
        await pruneGenerations(generations, RETAINED_GENERATION_COUNT);
      }),

    deleteDocument: (name) =>
      enqueueOperation(name, async (generations) => {
        await validateGenerations(generations);
        await pruneGenerations(generations, 0);
      }),
  };
}
