import { insertRows } from './insertRows';
import type { SqlDatabase } from './sqlDatabase';
import type { Pin } from '../domain/run';

export interface PinRepository {
  getPins(runId: string): Pin[];
  insertPins(runId: string, pins: readonly Pin[]): void;
}

export function createPinRepository(database: SqlDatabase): PinRepository {
  return {
    getPins: (runId) =>
      database.getAllSync<Pin>(
        `SELECT pin_index AS "index", lat, lng, cum_distance_m AS cumDistanceM,
           elapsed_s AS elapsedS, max_speed_so_far_mps AS maxSpeedSoFarMps,
           avg_speed_so_far_mps AS avgSpeedSoFarMps
         FROM pins WHERE run_id = ? ORDER BY pin_index`,
        [runId],
      ),

    insertPins(runId, pins) {
      const rows = pins.map((pin) => ({
        run_id: runId,
        pin_index: pin.index,
        lat: pin.lat,
        lng: pin.lng,
        cum_distance_m: pin.cumDistanceM,
        elapsed_s: pin.elapsedS,
        max_speed_so_far_mps: pin.maxSpeedSoFarMps,
        avg_speed_so_far_mps: pin.avgSpeedSoFarMps,
      }));
      insertRows(database, 'pins', rows);
    },
  };
}
