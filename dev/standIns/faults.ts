import { Failure } from '@/core/failure';

import type { Fault, FaultTarget, Phone } from '../phone';

const faults = new Map<FaultTarget, { kind: Fault; ended: PromiseWithResolvers<void> }>();

export const setFault: Phone['setFault'] = (target, kind) => {
  faults.get(target)?.ended.resolve();
  if (kind) faults.set(target, { kind, ended: Promise.withResolvers() });
  else faults.delete(target);
};

/** `call`, failing or hanging whenever `setFault` says so. */
export function breakable<Args extends unknown[], Result>(
  target: FaultTarget,
  call: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return async (...args) => {
    while (faults.get(target)?.kind === 'hang') await faults.get(target)?.ended.promise;
    const fault = faults.get(target);
    if (!fault) return call(...args);
    throw fault.kind === 'diskFull' ? new Failure('diskFull') : new Error(`${target} is broken.`);
  };
}
