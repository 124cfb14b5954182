import { done, idParams } from '../fields';
import { marketConfig, photoQuery, uploadedPhoto } from '../schemas/system';
import type { RouteTable } from './definition';

export const systemRoutes = {
  'GET /health': { summary: 'Answers once the database does', access: 'public', reply: done },
  'GET /config': { summary: "The marketplace's settings", access: 'public', reply: marketConfig },
  'POST /photos': {
    summary: 'Upload a photo, in the field "file"',
    access: ['vendor'],
    admits: 'pending',
    consumes: 'multipart/form-data',
    reply: uploadedPhoto,
  },
  'GET /photos/:id': {
    summary: 'A photo or its thumbnail',
    access: 'public',
    params: idParams,
    query: photoQuery,
    produces: 'image/webp',
  },
} as const satisfies RouteTable;
