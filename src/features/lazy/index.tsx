import { useEffect, useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import type * as Screens from './screens';

type Loaded = typeof Screens;

let loaded: Loaded | undefined;

export async function loadScreens(): Promise<Loaded> {
  return (loaded ??= await import('./screens'));
}

/** Unlike React.lazy it draws at once when the chunk is already here, and tries again after a failure. */
export function lazy<Name extends keyof Loaded>(name: Name): ComponentType<ComponentProps<Loaded[Name]>> {
  return function Lazy(props): ReactNode {
    const [outcome, setOutcome] = useState<Loaded | Error | undefined>(loaded);
    useEffect(() => {
      if (outcome === undefined)
        loadScreens().then(setOutcome, (cause) => setOutcome(new Error(name, { cause })));
    }, [outcome]);
    if (outcome instanceof Error) throw outcome;
    const Screen = outcome?.[name] as ComponentType<object> | undefined;
    return Screen ? <Screen {...(props as object)} /> : null;
  };
}
