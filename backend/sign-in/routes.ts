import { Router } from 'express';

import type { Server } from '../server';

export function signInRoutes(_server: () => Server): Router {
  return Router();
}
