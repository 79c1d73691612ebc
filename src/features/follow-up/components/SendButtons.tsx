import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/core/ActionTile';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { showNotice } from '@/components/feedback/notices';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import {
  messageLink,
  type LinkChannel as Channel,
  type Message,
  type MessageLink,
} from '@/domain/followUp/messageLinks';
import type { Person } from '@/domain/records/types';
import { attempt } from '@/hooks/useAttempt';
import { useCore } from '@/hooks/useCore';
import { phoneText } from '@/i18n/wording/people';
import { messaging } from '@/platform/messaging/adapter';
import { space } from '@/theme/metrics';

const CHATS = [
  ['whatsApp', MessageCircle],
  ['sms', MessageSquareText],
] as const;

interface Props {
  message: Message;
  person: Person | undefined;
  onSent: () => void;
}

export function SendButtons({ message, person, onSent }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const [choosingChat, setChoosingChat] = useState(false);
  const [unaddressed, setUnaddressed] = useState<Channel | null>(null);
  const locale = useCore((state) => state.locale);
  const linkTo = (channel: Channel): MessageLink => messageLink(channel, message, person, locale);
  const missing = unaddressed && linkTo(unaddressed).missing;

  const handOver = async (action: () => Promise<void>, failure: string): Promise<void> => {
    if (await attempt(action, failure)) onSent();
  };
  const copy = (): Promise<void> =>
    messaging.copy(message.body).then(() => showNotice({ message: t('followUp.copied') }));
  const share = (): Promise<void> => messaging.share(message.body);
  const open = (channel: Channel): void => {
    setUnaddressed(null);
    void handOver(() => messaging.open(linkTo(channel).url), t(`followUp.noApp.${channel}`));
  };
  const send = (channel: Channel): void => {
    setChoosingChat(false);
    if (linkTo(channel).missing) setUnaddressed(channel);
    else open(channel);
  };
  const editContact = (id: string): void => {
    setUnaddressed(null);
    navigation.navigate('EditPerson', { id });
  };

  const tile = { compact: true, look: 'soft', disabled: !message.body.trim() } as const;
  return (
    <View style={styles.buttons}>
      <ActionTile
        {...tile}
        look="filled"
        label={t('followUp.chatApp')}
        glyph={MessageCircle}
        onPress={() => setChoosingChat(true)}
      />
      <ActionTile {...tile} label={t('followUp.channels.mail')} glyph={Mail} onPress={() => send('mail')} />
      <ActionTile
        {...tile}
        label={t('followUp.copy')}
        glyph={Copy}
        onPress={() => handOver(copy, t('followUp.copyFailed'))}
      />
      <ActionTile
        {...tile}
        label={t('followUp.share')}
        glyph={Share}
        onPress={() => handOver(share, t('followUp.shareFailed'))}
      />
      {/* One sheet for both steps: iOS cannot present a second while the first is closing. */}
      {missing ? (
        <Sheet title={t(`followUp.channels.${unaddressed}`)} onClose={() => setUnaddressed(null)}>
          <Text>{t(`followUp.missing.${missing}`)}</Text>
          {person && <Button label={t('followUp.editContact')} onPress={() => editContact(person.id)} />}
          <Button look="soft" label={t('followUp.chooseThere')} onPress={() => open(unaddressed)} />
        </Sheet>
      ) : (
        choosingChat && (
          <Sheet title={t('followUp.chatApp')} onClose={() => setChoosingChat(false)}>
            <RowGroup>
              {CHATS.map(([channel, glyph]) => (
                <Row
                  key={channel}
                  title={t(`followUp.channels.${channel}`)}
                  hint={phoneText(linkTo(channel).recipient)}
                  glyph={glyph}
                  onPress={() => send(channel)}
                />
              ))}
            </RowGroup>
          </Sheet>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.sm } });
