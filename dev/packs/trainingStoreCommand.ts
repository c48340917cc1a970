import { reportCommandError } from '../../pack-builder/commandOptions';
import { prepareTrainingStore } from './prepareTrainingStore';

// The last line of the output is the store's directory.
prepareTrainingStore().then(console.log, reportCommandError);
