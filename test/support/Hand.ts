import type { CDPSession, Locator } from '@playwright/test';
import type { Point } from '../../src/types/geometry';

export type Target = Locator | Point;

/** A point within an element, by fractions of its width and height. */
export async function pointIn(
  target: Target,
  across = 0.5,
  down = 0.5,
): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  await target.waitFor();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width * across, y: y + height * down };
}

/** Real touch events, a finger at a time. */
export class Hand {
  readonly fingers = new Map<number, Point & { id: number }>();

  constructor(readonly cdp: CDPSession) {}

  private async put(
    type: 'touchStart' | 'touchMove',
    target: Target,
    id: number,
  ) {
    this.fingers.set(id, { ...(await pointIn(target)), id });
    await this.cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...this.fingers.values()],
    });
  }

  down = (target: Target, id = 0) => this.put('touchStart', target, id);

  move = (target: Target, id = 0) => this.put('touchMove', target, id);

  async up(id = 0) {
    const touchPoints = [this.fingers.get(id)!];
    this.fingers.delete(id);
    await this.cdp.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints,
    });
  }

  async liftAll() {
    for (const id of [...this.fingers.keys()]) {
      await this.up(id);
    }
  }

  async cancel() {
    this.fingers.clear();
    await this.cdp.send('Input.dispatchTouchEvent', {
      type: 'touchCancel',
      touchPoints: [],
    });
  }

  async tap(target: Target, id = 0) {
    await this.down(target, id);
    await this.up(id);
  }

  async slide(target: Target, id = 0, steps = 4) {
    const from = this.fingers.get(id)!;
    const to = await pointIn(target);
    for (let step = 1; step <= steps; step++) {
      const part = step / steps;
      await this.move(
        {
          x: from.x + (to.x - from.x) * part,
          y: from.y + (to.y - from.y) * part,
        },
        id,
      );
    }
  }

  async drag(from: Target, to: Target, id = 0) {
    await this.down(from, id);
    await this.slide(to, id);
    await this.up(id);
  }
}
