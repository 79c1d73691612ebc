import { useStore } from 'zustand';
import { useCore } from '@/hooks/useCore';
import { lock } from '@/services/pro/live';

/** Whether the optional lock is on and shut. */
export function useIsLocked(): boolean {
  const enabled = useCore(({ device }) => device.proLockEnabled);
  const passed = useStore(lock.state, (state) => state.passed);
  return enabled && !passed;
}
