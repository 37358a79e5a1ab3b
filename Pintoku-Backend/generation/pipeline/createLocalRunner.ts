export type TaskTable = Record<string, (...args: never[]) => unknown>;

export type RunnerOf<Tasks extends TaskTable> = <Name extends keyof Tasks>(
  name: Name,
  ...args: Parameters<Tasks[Name]>
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

/** Runs tasks in this process. An error in loading them rejects every call. */
export function createLocalRunner<Tasks extends TaskTable>(
  tasksPromise: Promise<Tasks>,
): RunnerOf<Tasks> {
  tasksPromise.catch(() => {});
  return async (name, ...args) =>
    Reflect.apply((await tasksPromise)[name], undefined, args);
}
