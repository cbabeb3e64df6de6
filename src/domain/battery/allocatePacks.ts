import type { Drone } from '../drone/drone';
import type { BatteryPack } from './batteryPack';
import { doesPackFit } from './packFit';

export interface PackAllocation {
  drone: Drone;
  /** The charged packs assigned to this drone and to no other. */
  packCount: number;
}

interface Candidate extends PackAllocation {
  fittingPacks: BatteryPack[];
}

/**
 * Finds one more pack for the candidate. A taken pack is used when its owner
 * can move to another one (an augmenting path in bipartite matching).
 */
function assignPack(
  candidate: Candidate,
  owners: Map<BatteryPack, Candidate>,
  visitedPacks: Set<BatteryPack>,
): boolean {
  for (const pack of candidate.fittingPacks) {
    const owner = owners.get(pack);
    if (owner === candidate || visitedPacks.has(pack)) {
      continue;
    }
    visitedPacks.add(pack);
    if (owner === undefined || assignPack(owner, owners, visitedPacks)) {
      owners.set(pack, candidate);
      return true;
    }
  }
  return false;
}

/**
 * Shares the charged packs among the Ready drones, one pack per drone per round.
 * A drone gets more than its preferred pack count only from packs that no drone
 * below its own count can use. A drone without a preferred count has no limit.
 */
export function allocatePacks(
  drones: readonly Drone[],
  packs: readonly BatteryPack[],
): PackAllocation[] {
  const chargedPacks = packs.filter(pack => pack.chargeState === 'charged');
  const candidates = drones
    .filter(drone => drone.status === 'ready')
    .map(drone => ({
      drone,
      packCount: 0,
      fittingPacks: chargedPacks.filter(pack => doesPackFit(pack, drone.power)),
    }));
  const owners = new Map<BatteryPack, Candidate>();

  function runRounds(getLimit: (drone: Drone) => number): void {
    let activeCandidates = candidates;
    while (activeCandidates.length > 0 && owners.size < chargedPacks.length) {
      const nextCandidates: Candidate[] = [];
      for (const candidate of activeCandidates) {
        if (
          candidate.packCount < getLimit(candidate.drone) &&
          assignPack(candidate, owners, new Set())
        ) {
          candidate.packCount += 1;
          nextCandidates.push(candidate);
        }
      }
      activeCandidates = nextCandidates;
    }
  }

  runRounds(drone => drone.power.packCount ?? Infinity);
  runRounds(() => Infinity);
  return candidates.map(({ drone, packCount }) => ({ drone, packCount }));
}
