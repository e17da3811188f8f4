import uuid from 'react-native-uuid';

import type { Clock } from '@services/Clock';

export function createRowMetadata(clock: Clock): { id: string; createdAt: string } {
  return { id: uuid.v4(), createdAt: clock.getNow().toISOString() };
}
