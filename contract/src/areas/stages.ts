import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {idRequestSchema, idSchema} from '../fields';
import {limits} from '../limits';
import {overrideSchema, stageSchema} from './agenda';

const delaySchema = z
  .object({
    id: idSchema,
    stageId: idSchema,
    minutes: z.number(),
    sessionIds: z.array(idSchema),
  })
  .meta({id: 'Delay'});

const stageControlsSchema = z
  .object({
    projectorUrl: z.string().nullable(),
    lastDelay: delaySchema.nullable(),
  })
  .meta({id: 'StageControls'});

const projectorRequestSchema = z.object({token: z.base64url().max(100)});

export type Delay = z.infer<typeof delaySchema>;
export type StageControls = z.infer<typeof stageControlsSchema>;

export const stageEndpoints = {
  getStageControls: {
    method: 'GET',
    path: '/stages/:id/controls',
    access: 'editor',
    summary:
      'Returns a stage’s projector link and the delay that can be undone.',
    request: idRequestSchema,
    response: stageControlsSchema,
  },
  setOverride: {
    method: 'PUT',
    path: '/stages/:id/override',
    access: 'editor',
    summary: 'Fixes what a stage shows as now and next.',
    request: overrideSchema.extend({id: idSchema}),
    response: stageSchema,
  },
  clearOverride: {
    method: 'DELETE',
    path: '/stages/:id/override',
    access: 'editor',
    summary: 'Returns now and next to the timetable.',
    request: idRequestSchema,
    response: stageSchema,
  },
  delayStage: {
    method: 'POST',
    path: '/delays',
    access: 'editor',
    summary:
      'Shifts a session, and every later one on its stage, by some minutes.',
    request: z.object({
      fromSessionId: idSchema,
      minutes: z.int().min(1).max(limits.delayMinutes),
    }),
    response: delaySchema,
  },
  undoDelay: {
    method: 'DELETE',
    path: '/delays/:id',
    access: 'editor',
    summary: 'Shifts the sessions of a delay back.',
    request: idRequestSchema,
    response: delaySchema,
  },
  createProjectorLink: {
    method: 'POST',
    path: '/stages/:id/projector-link',
    access: 'editor',
    summary: 'Creates the stage’s projector link if it has none.',
    request: idRequestSchema,
    response: stageControlsSchema,
  },
  revokeProjectorLink: {
    method: 'DELETE',
    path: '/stages/:id/projector-link',
    access: 'editor',
    summary: 'Revokes the stage’s projector link.',
    request: idRequestSchema,
    response: stageControlsSchema,
  },
  getProjectorPage: {
    method: 'GET',
    path: '/projector/:token',
    access: 'public',
    summary:
      'Serves the projector page as HTML. The token in the link is the credential.',
    request: projectorRequestSchema,
  },
} as const satisfies EndpointTable;
