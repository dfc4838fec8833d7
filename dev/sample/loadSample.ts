import type { Server } from '@functions/server';
import { sweep } from '@functions/sweep/sweep';
import { addSampleBookings } from './bookings';
import { addCast } from './cast';
import { addSampleRounds } from './rounds';
import { stageOn } from './stage';
import { addSampleTogether } from './together';
import { addSampleWallet } from './wallet';

export async function loadSample(server: Server) {
  const stage = stageOn(server);
  const cast = await addCast(stage);
  await addSampleBookings(stage, cast);
  await addSampleWallet(stage, cast);
  await addSampleTogether(stage, cast);
  await addSampleRounds(stage, cast);
  await sweep(server, stage.now());
  return cast;
}
