import { type Box, grow, overlap } from './boxes';

/**
 * Somewhere that a label could go, and how poor a spot it is when other labels are ignored.
 * A spot far from its place has a leader, the thin line that ties the two together.
 */
export type Spot = { box: Box; leader?: Box; cost: number };

const BREATHING_ROOM = 3;

// Clashes are cheap at first, so that a label with no other choice can claim its spot
// and a neighbour with room to spare moves away.
const CLASH_COSTS = [0, 1, 2, 4, 8, 16, 32, 64, 1000, 1000];

function crosses({ leader }: Spot, { box }: Spot): boolean {
  return leader !== undefined && overlap(leader, box);
}

function clash(a: Spot, b: Spot): boolean {
  return overlap(grow(a.box, BREATHING_ROOM), b.box) || crosses(a, b) || crosses(b, a);
}

function cheapest(spots: Spot[], others: Spot[], clashCost: number): Spot {
  const costs = spots.map(
    (spot) => spot.cost + clashCost * others.filter((other) => clash(spot, other)).length,
  );
  return spots[costs.indexOf(Math.min(...costs))];
}

/** Picks one spot for each label. A crowded map can leave overlaps, which the rules report. */
export function chooseSpots(spotsByLabel: Spot[][]): Spot[] {
  const chosen: Spot[] = [];
  for (const clashCost of CLASH_COSTS) {
    spotsByLabel.forEach((spots, index) => {
      const others = chosen.filter((_, other) => other !== index);
      chosen[index] = cheapest(spots, others, clashCost);
    });
  }
  return chosen;
}
