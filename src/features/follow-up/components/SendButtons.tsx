import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/core/ActionTile';
import { useWords } from '@/components/core/Appearance';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/core/Text';
import { messageLink, type LinkChannel, type Message, type MessageLink } from '@/domain/followUp/messageLinks';
import type { Channel, Person } from '@/domain/records/types';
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
  /** The way that one tap sends it. */
  usual: Channel | undefined;
  onSent: (channel: Channel) => void;
}

export function SendButtons({ message, person, usual, onSent }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const [choosingChat, setChoosingChat] = useState(false);
  const [unaddressed, setUnaddressed] = useState<LinkChannel | null>(null);
  const locale = useCore((state) => state.locale);
  const linkTo = (channel: LinkChannel): MessageLink => messageLink(channel, message, person, locale);
  const missing = unaddressed && linkTo(unaddressed).missing;

  const handOver = (channel: Channel, action: () => Promise<boolean | void>, failure: string): void =>
    void attempt(async () => (await action()) !== false && onSent(channel), failure);
  const open = (channel: LinkChannel): void => {
    setUnaddressed(null);
    handOver(channel, () => messaging.open(linkTo(channel).url), t(`followUp.noApp.${channel}`));
  };
  const send = (channel: LinkChannel): void => {
    setChoosingChat(false);
    if (linkTo(channel).missing) setUnaddressed(channel);
    else open(channel);
  };
  const editContact = (id: string): void => {
    setUnaddressed(null);
    navigation.navigate('EditPerson', { id });
  };

  const disabled = !message.body.trim();
  const usualChat = usual === 'whatsApp' || usual === 'sms' ? usual : undefined;
  const tile = (channel?: Channel): Pick<ComponentProps<typeof ActionTile>, 'compact' | 'look' | 'disabled'> => ({
    compact: true,
    look: channel === usual ? 'filled' : 'soft',
    disabled,
  });
  return (
    <>
      {usualChat && (
        <Button
          label={t('followUp.sendWith', { app: t(`followUp.channels.${usualChat}`) })}
          glyph={MessageCircle}
          disabled={disabled}
          onPress={() => send(usualChat)}
        />
      )}
      <View style={styles.buttons}>
        <ActionTile
          {...tile()}
          label={t('followUp.chatApp')}
          glyph={MessageCircle}
          onPress={() => setChoosingChat(true)}
        />
        <ActionTile {...tile('mail')} label={t('followUp.channels.mail')} glyph={Mail} onPress={() => send('mail')} />
        <ActionTile
          {...tile('copy')}
          label={t('followUp.copy')}
          glyph={Copy}
          onPress={() => handOver('copy', () => messaging.copy(message.body), t('followUp.copyFailed'))}
        />
        <ActionTile
          {...tile('share')}
          label={t('followUp.share')}
          glyph={Share}
          onPress={() => handOver('share', () => messaging.share(message.body), t('followUp.shareFailed'))}
        />
      </View>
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
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.sm } });
