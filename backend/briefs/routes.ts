import { Router } from 'express';

import type { Server } from '../server';
import { AUDIO_PATH, linkedRecording } from './audio/link';
import { readAudio } from './audio/store';

const UNSATISFIABLE = -1;

export function briefRoutes(server: () => Server): Router {
  return Router().get(AUDIO_PATH, async (request, response) => {
    const recording = linkedRecording(server(), request.query);
    if (!recording) return response.sendStatus(403);
    const { bytes } = recording;

    const ranges = request.range(bytes, { combine: true });
    if (ranges === UNSATISFIABLE)
      return response.set('Content-Range', `bytes */${bytes}`).sendStatus(416);
    const part = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
    const audio = await readAudio(server().db, recording, part ?? { start: 0, end: bytes - 1 });
    if (!audio) return response.sendStatus(404);

    if (part) response.status(206).set('Content-Range', `bytes ${part.start}-${part.end}/${bytes}`);
    return response
      .type('audio/mpeg')
      .set({
        'Accept-Ranges': 'bytes',
        'Cache-Control': 'private, no-store',
        ETag: `"${recording.audioId}"`,
      })
      .send(audio);
  });
}
