import Constants from 'expo-constants';

import { NO_VALUE } from './timeFormatters';

export const APP_VERSION = Constants.expoConfig?.version ?? NO_VALUE;
