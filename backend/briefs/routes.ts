import { Router } from 'express';

import type { Server } from '../server';

export function briefRoutes(_server: () => Server): Router {
  return Router();
}
