type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Delays every call of `service[methodName]` until `resume` is called. */
export function pauseMethod<Name extends string>(service: Record<Name, AsyncMethod>, methodName: Name) {
  const method = service[methodName];
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  const pausedMethod = jest.fn(async (...parameters: never[]) => {
    await resumption;
    return method(...parameters);
  });
  service[methodName] = pausedMethod;
  return { pausedMethod, resume };
}
