import type { Link, Rider } from '../rider';
import type { World } from '../world';
import { changePrice, loadAtKiosk, publishNotice, replaceCard, rideBus } from './operatorActions';
import { buyTopUp } from './purchase';
import {
  linkCard,
  loseCard,
  readCard,
  removePaymentMethod,
  replaceAccount,
  saveAutoRecharge,
  savePassRenewal,
  syncCards,
  unlinkCard,
} from './riderActions';
import {
  captureLate,
  delayRefunds,
  restrictBankCards,
  runWorker,
  startOutage,
} from './serviceActions';

type Action = (world: World, rider: Rider, link: Link) => Promise<unknown>;

const rideWithCard: Action = (world, _rider, link) => rideBus(world, link.number);

const ACTION_WEIGHTS: [Action, number][] = [
  [buyTopUp, 450],
  [rideWithCard, 220],
  [runWorker, 70],
  [saveAutoRecharge, 50],
  [syncCards, 30],
  [savePassRenewal, 30],
  [loadAtKiosk, 25],
  [linkCard, 25],
  [readCard, 15],
  [captureLate, 10],
  [loseCard, 8],
  [removePaymentMethod, 4],
  [unlinkCard, 5],
  [restrictBankCards, 4],
  [replaceAccount, 3],
  [replaceCard, 3],
  [startOutage, 3],
  [delayRefunds, 3],
  [changePrice, 2],
  [publishNotice, 1],
];

export async function runRandomAction(world: World) {
  const rider = world.random.pickItem(world.riders)!;
  const link = world.random.pickItem(rider.links);
  if (!link) return linkCard(world, rider);
  const action = world.random.pickWeighted(ACTION_WEIGHTS);
  world.trace.recordEvent(`action ${action.name}`);
  await action(world, rider, link);
}
