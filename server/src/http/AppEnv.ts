import type { HttpBindings } from '@hono/node-server';
import type { Dependencies } from '../dependencies';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { dependencies: Dependencies; requestId: string };
}
