import express, { type ErrorRequestHandler, type Router } from 'express';

import { CONTROL_METHODS } from '../client/protocol';
import type { Simulator } from '../simulator';
import { getErrorMessage } from './getErrorMessage';

const respondWithError: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(400).json({ error: getErrorMessage(error) });
};

export function createControlRoutes(simulator: Simulator): Router {
  const router = express.Router();
  router.post('/api/:method', express.json({ limit: '20mb' }), (request, response) => {
    const method = CONTROL_METHODS.find((name) => name === request.params.method);
    if (!method) throw new Error(`Unknown method ${request.params.method}`);
    if (!Array.isArray(request.body)) throw new Error('The body must be a JSON array of arguments');
    const value: unknown = Reflect.apply(simulator[method].bind(simulator), null, request.body);
    response.json({ value });
  });
  router.use(respondWithError);
  return router;
}
