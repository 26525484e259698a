import { MAX_PROBLEM_LENGTH, type Order, PROBLEM_KINDS } from '@home-delivery/core';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Divided } from '@/components/ui/divider';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { Checkbox } from '@/components/ui/toggles';
import { wishesText } from '@/lib/cart/choosing';
import type { ProblemDraft } from '@/stores/outbox';
import { isAboutItems, lineName, PROBLEM_LABELS } from './problem-words';

interface ProblemFormProps {
  order: Order;
  draft: ProblemDraft;
  textError?: string;
  onChange: (draft: ProblemDraft) => void;
}

export function ProblemForm({ order, draft, textError, onChange }: ProblemFormProps) {
  const { kind, lineIds, text } = draft;

  function tick(id: string, isTicked: boolean) {
    const others = lineIds.filter((other) => other !== id);
    onChange({ ...draft, lineIds: isTicked ? [...others, id] : others });
  }

  return (
    <>
      <Text variant="row" heading={3}>
        Report a problem
      </Text>
      <View role="radiogroup" aria-label="What went wrong" className="flex-row flex-wrap gap-x-2">
        {PROBLEM_KINDS.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={PROBLEM_LABELS[each]}
            selected={each === kind}
            onPress={() => onChange({ ...draft, kind: each })}
          />
        ))}
      </View>
      {isAboutItems(kind) && (
        <View role="group" aria-label="Which items?">
          <Text variant="label">Which items?</Text>
          <Divided>
            {order.lines.map((line) => (
              <Checkbox
                key={line.id}
                title={lineName(line)}
                subtitle={wishesText(line)}
                checked={lineIds.includes(line.id)}
                onChange={(isTicked) => tick(line.id, isTicked)}
              />
            ))}
          </Divided>
        </View>
      )}
      {kind && (
        <Field
          multiline
          label={kind === 'other' ? 'What happened?' : 'What happened? (optional)'}
          value={text}
          error={textError}
          counter={MAX_PROBLEM_LENGTH}
          hint="The store and our support team read this."
          onChangeText={(typed) => onChange({ ...draft, text: typed })}
        />
      )}
    </>
  );
}
