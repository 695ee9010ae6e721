import type { Size } from './geometry';

export interface MiniAppProps {
  /** Everything must fit in this. */
  stage: Size;
  /** False behind the Grown-up Check and while the app is not in front. */
  live: boolean;
}
