import { createFunctions } from '../../server/createFunctions';
import { createDevDependencies } from './createDevDependencies';

export = createFunctions(createDevDependencies);
