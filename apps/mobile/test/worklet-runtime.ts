import { createContext, runInContext, type Context } from 'node:vm';

/** The properties that the worklets Babel plugin adds to a function. */
interface WorkletProperties {
  readonly __initData?: { readonly code: string };
  readonly __closure?: object;
}

function copyValue(value: unknown, name: string, context: Context): unknown {
  if (value === undefined) throw new Error(`A worklet captured "${name}" before its definition`);
  if (typeof value !== 'function') return value;
  const { __initData: initData, __closure: closure = {} } = value as WorkletProperties;
  if (initData === undefined) throw new Error(`"${name}" lacks the 'worklet' directive`);
  const copiedEntries = Object.entries(closure).map(([key, captured]) => [
    key,
    copyValue(captured, key, context),
  ]);
  return runInContext(`(${initData.code})`, context).bind({
    __closure: Object.fromEntries(copiedEntries),
  });
}

/** Rebuilds a compiled worklet from its serialized code and closure in an empty JavaScript context, as the phone does. */
export function copyToWorkletRuntime<Worklet>(worklet: Worklet): Worklet {
  return copyValue(worklet, 'worklet', createContext()) as Worklet;
}
