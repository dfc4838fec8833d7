import type { Server } from '@functions/server';
import { sweep } from '@functions/sweep/sweep';
import { addSampleBookings } from './bookings';
import { addCast } from './cast';
import { stageOn } from './stage';

export async function loadSample(server: Server) {
  const stage = stageOn(server);
  const cast = await addCast(stage);
  await addSampleBookings(stage, cast);
  await sweep(server, stage.now());
  return cast;
}
