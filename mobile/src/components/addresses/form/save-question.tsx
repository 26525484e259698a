import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { streetAndUnit, townOf } from '@/lib/address-words';
import { useConfig } from '@/services/config';
import { PinSheet } from '../pin-sheet';
import type { AddressEditor } from './use-address-form';

/** What Save asks when it can't be sure of the text or of the pin. */
export function SaveQuestion({ editor }: { editor: AddressEditor }) {
  const { form, question, answerPin, answerText, dropQuestion } = editor;
  const { addressFormat } = useConfig();
  if (!question) return null;

  if (question.about === 'pin') {
    return (
      <PinSheet
        address={question.input}
        doubt={question.doubt}
        onConfirm={(point) => answerPin(question.input, point)}
        onClose={dropQuestion}
      />
    );
  }

  const { suggestion } = question;
  return (
    <Sheet visible title="Is this the address?" onClose={dropQuestion}>
      <Text variant="row">{`${streetAndUnit(suggestion)}\n${townOf(suggestion, addressFormat)}`}</Text>
      <Text color="muted">{`It is the closest that we know to “${form.getValues('line').trim()}”.`}</Text>
      <Button label="Save this address" onPress={() => answerText(suggestion)} />
      <Button variant="quiet" label="Keep what I typed" onPress={() => answerText(null)} />
    </Sheet>
  );
}
