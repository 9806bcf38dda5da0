import { Router } from 'express';

import type { Server } from '../server';

export function mailboxRoutes(_server: () => Server): Router {
  return Router();
}
