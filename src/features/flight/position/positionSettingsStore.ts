import { z } from 'zod';

import { memoizeByScope } from '../../../services/UserScope';
import { createPersistedStore } from '../../records';

export const ONBOARD_PROTOCOLS = ['gdl90', 'nmeaUdp', 'nmeaTcp'] as const;
export const DEFAULT_PORTS = { gdl90: 4000, nmeaUdp: 10_110, nmeaTcp: 10_110 } as const;
const MAX_PORT = 65_535;

export const portSchema = z.int().min(1).max(MAX_PORT);
/** `z.hostname` alone would accept an incomplete address such as `192.168.1`. */
export const hostSchema = z.union([z.ipv4(), z.hostname().regex(/[a-z]/i)]);

const positionSettingsSchema = z.object({
  /** Null uses the tablet GPS alone. */
  protocol: z.enum(ONBOARD_PROTOCOLS).nullable(),
  host: hostSchema,
  port: portSchema,
});

export type PositionSettings = z.infer<typeof positionSettingsSchema>;

export const getPositionSettingsStore = memoizeByScope((scope) =>
  createPersistedStore<PositionSettings>(scope, {
    name: 'positionSettings',
    formatVersion: 1,
    schema: positionSettingsSchema,
    initialValue: { protocol: 'gdl90', host: '192.168.1.1', port: DEFAULT_PORTS.gdl90 },
  }),
);
