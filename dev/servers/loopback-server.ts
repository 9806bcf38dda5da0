import type { Ports } from '../addresses';
import type { Running } from '../stack/program';

/** Stands in for one outside server, speaking its real protocol. */
export interface LoopbackServer {
  /** The backend's settings that point at it. */
  settings: (ports: Ports) => Record<string, string>;
  start: (ports: Ports) => Promise<Running>;
}
