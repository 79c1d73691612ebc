import { useNavigation } from '@react-navigation/native';
import { useCore } from '@/hooks/useCore';

interface Pro {
  unlocked: boolean;
  /** Without Pro, opens the unlock sheet and gives false. */
  requirePro(): boolean;
}

export function usePro(): Pro {
  const navigation = useNavigation();
  const unlocked = useCore(({ device }) => device.proUnlocked);
  return {
    unlocked,
    requirePro() {
      if (!unlocked) navigation.navigate('Unlock');
      return unlocked;
    },
  };
}
