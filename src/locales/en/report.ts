import type { report as french } from '../fr/report';

export const report: typeof french = {
  errors: {},
};
