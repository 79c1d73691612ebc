import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLargeText, useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { showNotice } from '@/components/feedback/notices';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/core/Text';
import { useStored } from '@/hooks/useStored';
import { readOffer, soldHere } from '@/services/pro/live';
import { ProTools } from '../components/ProTools';
import { StoreAnswer } from '../components/StoreAnswer';
import { usePro } from '../hooks/usePro';
import { useStoreCall } from '../hooks/useStoreCall';

/** `inPlaceOf` is the title of the Pro screen that it stands for. With none, it is a sheet of its own. */
export function UnlockScreen({ inPlaceOf }: { inPlaceOf?: string }): ReactElement {
  const { t, quote } = useWords();
  const navigation = useNavigation();
  const { unlocked } = usePro();
  const forSale = soldHere && !unlocked;
  const largeText = useLargeText();
  const offer = useStored(['pro-offer'], readOffer);
  const store = useStoreCall(() => {
    if (!inPlaceOf && navigation.isFocused()) navigation.goBack();
    showNotice({ message: t('pro.unlocked') });
  });

  const restore = (
    <Button
      look="plain"
      label={t('pro.restore')}
      busy={store.running === 'restore'}
      onPress={() => store.call('restore')}
    />
  );
  const choices = (
    <>
      {store.outcome === null && offer.isError ? (
        <StoreAnswer outcome="unreachable" repeat={() => void offer.refetch()} />
      ) : (
        <StoreAnswer {...store} />
      )}
      <Button
        label={offer.data ? t('pro.unlockFor', { price: quote(offer.data.price) }) : t('pro.unlock')}
        busy={store.running === 'buy'}
        onPress={() => store.call('buy')}
      />
      {!largeText && restore}
    </>
  );
  const standing = (
    <Text variant="strong" tone="accent" centered>
      {t(unlocked ? 'pro.unlocked' : 'pro.boughtOnPhone')}
    </Text>
  );

  return (
    <Screen
      kind={inPlaceOf ? 'page' : 'form'}
      title={inPlaceOf ?? t('pro.title')}
      footer={forSale ? choices : standing}
    >
      <Text variant="large">{t(inPlaceOf ? 'pro.partOfPro' : 'pro.pitch')}</Text>
      <ProTools />
      <Text variant="caption" tone="muted">
        {[t('pro.once'), offer.data?.familyShareable && t('pro.family'), t('pro.staysYours')].filter(Boolean).join(' ')}
      </Text>
      {largeText && forSale && restore}
    </Screen>
  );
}
