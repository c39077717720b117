import assert from 'node:assert/strict';
import { LIMITS } from '@tripspan/core';
import { answerValue, NOTHING } from './model.ts';
import { ANN, BOB, setStage, type Stage } from './stage.ts';
import { createSteps } from './steps.ts';
import { createWorld } from './world.ts';

const STEPS = 24;
const TAPS = ['tap', 'tap', 'tap', 'tap', 'paint', 'answer'];
/** Room for a request to time out and for a dead socket to be noticed. */
const CONVERGES_WITHIN_MS = 120_000;
const BATCH_SIZES = [2, LIMITS.batchChanges];

/** Why the run is not over yet, if it is not. */
function unfinished({ tabs, server, model, network }: Stage): string | undefined {
  for (const tab of tabs) {
    const { unsentCount = 0, snapshot } = tab.state() ?? {};
    if (!tab.user()) return `${tab.name} is signed out`;
    if (unsentCount > 0) return `${tab.name} has unsent taps`;
    if (!tab.unwatch) continue;
    const version = model.membershipOf(tab.user()!.id) ? server.version() : undefined;
    if (snapshot?.version !== version) return `${tab.name} is not at version ${version}`;
  }
  if (!network.isQuiet()) return 'Messages are still under way';
}

async function converge(stage: Stage, { signInIfOut, isIdle }, userId: string): Promise<void> {
  const { world, tabs, model } = stage;
  for (const deadline = world.now() + CONVERGES_WITHIN_MS; ; await world.pass(1000)) {
    const reason = isIdle() ? unfinished(stage) : 'A sign-in or sign-out has not ended';
    if (!reason && tabs.every(({ device }) => device.isSettled())) return;
    assert(world.now() < deadline, `No convergence: ${reason}`);
    for (const tab of tabs) {
      signInIfOut(tab, userId);
      // Nothing tells a device of a join made on another, until the user comes back to it.
      if (tab.state()?.status === 'gone' && model.membershipOf(tab.user()!.id)) tab.foreground();
    }
  }
}

async function checkDatabase({ bob, model }: Stage): Promise<void> {
  const { members, marks } = await bob.call('getGroup');
  for (const { userId, answeredFor } of members) {
    const stored = marks.filter((mark) => mark.userId === userId);
    const isSomething = ([, value]) => value !== NOTHING;
    const slots = [
      ...stored.map(({ date, status }) => [date, status[0]]),
      ['answer', answerValue(answeredFor)],
    ];
    assert.deepEqual(
      Object.fromEntries(slots.filter(isSomething)),
      Object.fromEntries(Object.entries(model.storedFor(userId)).filter(isSomething)),
      'The database differs from the model',
    );
  }
}

/** Plays one seed. Throws if any part of the promise is broken. */
export async function simulate(seed: number, trace?: (line: string) => void): Promise<void> {
  const world = createWorld(seed, trace);
  // A small limit brings a queue that needs several batches within reach of a short run.
  Object.assign(LIMITS, { batchChanges: world.pick(BATCH_SIZES) });
  const stage = await setStage(world);
  const { tabs, network, model, server } = stage;
  const user = createSteps(stage);
  await converge(stage, user, ANN);

  // Each run has only some kinds of trouble, so that each of them comes often enough to meet itself.
  const troubles = Object.keys(user.steps).filter(
    (name) => !TAPS.includes(name) && world.chance(0.35),
  );
  network.setFaultShare(world.pick([0.03, 0.1, 0.25]));
  let tab = tabs[0]!;
  for (let step = 0; step < STEPS; step++) {
    tab = world.chance(0.5) ? world.pick(tabs) : tabs.find(({ name }) => name === tab.name)!;
    const name = world.pick(troubles.length > 0 && world.chance(0.4) ? troubles : TAPS);
    world.log(() => `== ${name} at ${tab.name}`);
    user.signInIfOut(tab);
    await user.steps[name](tab);
    await world.pass(world.pick([0, 10, 40, 100, 300, 1500]));
  }

  world.log(() => '== the trouble ends');
  network.setFaultShare(0);
  for (const { device } of tabs) if (!device.connected) device.setConnected(true);
  await converge(stage, user, ANN);
  // A queue whose sign-in expired waits for its own user.
  for (const id of [ANN, BOB]) {
    if (model.owed().length === 0) break;
    for (const each of tabs.slice(0, 2)) {
      await server.handle('signOut', { bearer: each.device.token() }).catch(() => {});
      each.foreground();
    }
    // A device whose last requests were lost finds out only once they have timed out.
    for (const deadline = world.now() + CONVERGES_WITHIN_MS; tabs.some((each) => each.user());) {
      assert(world.now() < deadline, 'A device did not notice that its sign-in had ended');
      await world.pass(2000);
    }
    await converge(stage, user, id);
  }

  assert.deepEqual(model.owed(), [], `Taps were dropped silently: ${model.owed()}`);
  tabs.forEach(stage.checkScreen);
  const window = { ...(await server.storedWindow()) };
  for (const { unwatch, state, name } of tabs) {
    const group = unwatch && state()?.snapshot?.group;
    if (group) assert.partialDeepStrictEqual(group, window, `${name} shows an old window`);
  }
  await checkDatabase(stage);
}
