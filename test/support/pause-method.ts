type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Delays every call of `service[methodName]` until `resume` is called. */
export function pauseMethod<Name extends string>(service: Record<Name, AsyncMethod>, methodName: Name) {
  const method = service[methodName];
  let resume = () => {};
  const isResumed = new Promise<void>((resolve) => (resume = resolve));
  const pausedMethod = jest.fn(async (...parameters: never[]) => {
    await isResumed;
    return method(...parameters);
  });
  service[methodName] = pausedMethod;
  return { pausedMethod, resume };
}
