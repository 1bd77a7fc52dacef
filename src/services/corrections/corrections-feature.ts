import type { Feature } from '@/services/account/feature';

import { correctionWrite } from './correction-write';

export const correctionsFeature: Feature = { writes: [correctionWrite] };
