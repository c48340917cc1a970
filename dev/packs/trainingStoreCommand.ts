import { reportCommandError } from '../../pack-builder/commandOptions';
import { prepareTrainingStore } from './prepareTrainingStore';

prepareTrainingStore().then(console.log, reportCommandError);
