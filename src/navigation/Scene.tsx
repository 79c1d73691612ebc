import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useAfterPaint } from '@/components/layout/AfterPaint';
import { InFront } from '@/components/layout/inFront';
import { ShownState } from '@/hooks/useCore';
import { Rereads } from '@/hooks/useStored';
import { core } from '@/services/core/live';
import type { CoreState } from '@/services/core/types';

const COVERED_DELAY_MS = 250;

/** A copy of the state. While its screen is covered it follows a little later, so that the one in front draws first. */
function useScreenState(inFront: boolean): StoreApi<CoreState> {
  const [shown] = useState(() => createStore(() => core.state.getState()));
  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const catchUp = (): void => shown.setState(core.state.getState(), true);
    const catchUpLater = (): void => {
      clearTimeout(timer);
      timer = setTimeout(catchUp, COVERED_DELAY_MS);
    };
    const follow = inFront ? catchUp : catchUpLater;
    follow();
    const unsubscribe = core.state.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [shown, inFront]);
  return shown;
}

function Scene({ children }: { children: ReactElement }): ReactElement {
  const inFront = useIsFocused();
  return (
    <ShownState value={useScreenState(inFront)}>
      <InFront value={inFront}>
        <Rereads value={useAfterPaint(inFront)}>{children}</Rereads>
      </InFront>
    </ShownState>
  );
}

/** Wraps each screen of a navigator. */
export const sceneLayout = ({ children }: { children: ReactElement }): ReactElement => <Scene>{children}</Scene>;
