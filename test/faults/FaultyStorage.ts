import { MemoryStorage } from '../../dev/MemoryStorage';
import { INJECTED_ERROR } from './injectFaults';

/** `termination`: the call takes effect, and the process ends before it sees the result. */
interface StorageFault {
  kind: 'failure' | 'termination';
  callNumber: number;
}

/** A storage that counts its calls and injects a fault at one of them. */
export class FaultyStorage extends MemoryStorage {
  callCount = 0;
  private fault: StorageFault | null = null;
  private isTerminated = false;
  private reportTermination = () => {};

  /** Restarts the count. The result resolves only if `fault` terminates the process. */
  injectFault(fault: StorageFault | null) {
    this.callCount = 0;
    this.fault = fault;
    return new Promise<void>((resolve) => {
      this.reportTermination = resolve;
    });
  }

  getMany(keys: string[]) {
    return this.runCall(() => super.getMany(keys));
  }

  setMany(entries: Record<string, string>) {
    return this.runCall(() => super.setMany(entries));
  }

  removeMany(keys: string[]) {
    return this.runCall(() => super.removeMany(keys));
  }

  getAllKeys() {
    return this.runCall(() => super.getAllKeys());
  }

  private runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    const unsettledPromise = new Promise<Result>(() => {});
    if (this.isTerminated) {
      return unsettledPromise;
    }
    this.callCount += 1;
    if (this.callCount !== this.fault?.callNumber) {
      return call();
    }
    if (this.fault.kind === 'failure') {
      return Promise.reject(INJECTED_ERROR);
    }
    this.isTerminated = true;
    call().then(this.reportTermination);
    return unsettledPromise;
  }
}
