import { createDocumentDirectory, type DocumentDirectory } from '../../services/files/createDocumentDirectory';
import type { DocumentFormat } from '../../services/files/documentFormat';
import type { UserScope } from '../../services/UserScope';
import { reportFileProblem } from './storageHealthStore';

/** Opens a subdirectory of the user's directory. Damaged files in it are reported to the user. */
export function openUserDirectory<Content>(
  scope: UserScope,
  name: string,
  { formatVersion, schema }: DocumentFormat<Content>,
): DocumentDirectory<Content> {
  return createDocumentDirectory({
    fileStore: scope.services.fileStore,
    directory: `${scope.directory}/${name}`,
    formatVersion,
    schema,
    onProblem: (problem) => reportFileProblem(scope, problem),
  });
}
