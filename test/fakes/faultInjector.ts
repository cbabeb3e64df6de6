type FaultCondition = (operation: string) => boolean;

/** Records the fakes' storage operations and makes chosen ones fail. */
export interface FaultInjector {
  /** Such as "file copyFile /documents/a" or "sql INSERT INTO drones …". */
  operations: string[];
  failWhen(condition: FaultCondition, message?: string): void;
  clearFaults(): void;
  /** The fakes call this before each operation. It throws the injected failure. */
  checkOperation(operation: string): void;
}

export function createFaultInjector(): FaultInjector {
  const operations: string[] = [];
  let fault: { condition: FaultCondition; message: string } | null = null;
  return {
    operations,
    failWhen(condition, message = 'ENOSPC: no space left on device') {
      fault = { condition, message };
    },
    clearFaults() {
      fault = null;
    },
    checkOperation(operation) {
      operations.push(operation);
      if (fault?.condition(operation)) {
        throw new Error(fault.message);
      }
    },
  };
}
