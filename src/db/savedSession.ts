import { asSaved } from '../rules/playtime';
import type { Session } from '../types/session';
import type { Records } from './records';

/*
 * `handedOver` says that a child has the phone, and `session` how much charge
 * is left. When the charge is unknown, the app opens asleep: never on Home, and
 * never with more time.
 */
const UNKNOWN_CHARGE: Session = {
  id: 'unknown',
  startedAt: 0,
  durationSec: 60,
  remainingMs: 0,
  state: 'asleep',
  lockActiveAtStart: false,
};

export async function loadSession(records: Records): Promise<Session | null> {
  const [session, handedOver] = await Promise.all([
    records.session.read(),
    records.handedOver.read(),
  ]);
  if (session.found === 'whole') {
    return session.value;
  }
  return session.found === 'nothing' && handedOver.found === 'nothing'
    ? null
    : UNKNOWN_CHARGE;
}

const forgetSession = (records: Records) =>
  Promise.all([records.handedOver.erase(), records.session.erase()]);

/** Rejects, leaving nothing behind, if the session would not survive a restart. */
export async function saveHandOver(records: Records, session: Session) {
  try {
    await records.session.write(session);
    await records.handedOver.write(true);
  } catch (error) {
    await forgetSession(records);
    throw error;
  }
}

export async function saveSession(records: Records, session: Session) {
  if (session.state === 'ended') {
    await forgetSession(records);
  } else {
    // An old charge left in place by a failed save would be time to win by restarting.
    await records.session.write(asSaved(session)).catch(records.session.erase);
  }
}
