import { cleanText, messageText } from '@home-delivery/core';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Rail } from '@/components/ui/rail';
import { Text } from '@/components/ui/text';
import { sendMessage } from '@/services/chat';
import { setDraft, useOutbox } from '@/stores/outbox';

const QUICK_DIRECTIONS = ['Leave at door', 'Ring twice', "I'll come down"];

export function Composer({ orderId, canSend }: { orderId: string; canSend: boolean }) {
  const draft = useOutbox((outbox) => outbox.drafts[orderId] ?? '');
  const { data: text, error } = messageText.safeParse(draft);
  const typed = cleanText(draft);

  function send() {
    if (!canSend || !text) return;
    sendMessage(orderId, text);
    setDraft(orderId, '');
  }

  return (
    <>
      <Rail className="-my-1">
        {QUICK_DIRECTIONS.map((direction) => (
          <Chip
            key={direction}
            label={direction}
            onPress={() => setDraft(orderId, typed ? `${typed} ${direction}` : direction)}
          />
        ))}
      </Rail>
      <View className="flex-row items-start gap-1.5">
        <Field
          hideLabel
          label="Message"
          placeholder="Message"
          className="flex-1"
          value={draft}
          error={typed ? error?.issues[0]?.message : null}
          returnKeyType="send"
          submitBehavior="submit"
          // eslint-disable-next-line @typescript-eslint/no-deprecated -- the web knows no newer name
          blurOnSubmit={false}
          onChangeText={(changed) => setDraft(orderId, changed)}
          onSubmitEditing={send}
        />
        <IconButton
          variant={canSend && text ? 'brand' : 'quiet'}
          icon={SendHorizontal}
          label="Send"
          className="mt-0.5"
          disabled={!canSend || !text}
          onPress={send}
        />
      </View>
      {!canSend && (
        <Text variant="secondary" className="text-center" aria-live="polite">
          {"You can send this once you're back online."}
        </Text>
      )}
    </>
  );
}
