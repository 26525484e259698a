import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export interface TimelineStep {
  label: string;
  time?: string | null;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

const DOTS = {
  done: 'bg-brand',
  current: 'bg-brand',
  upcoming: 'border-[1.5px] border-control',
  failed: 'bg-danger-fill',
};
const SPOKEN = { done: 'done', current: 'now', upcoming: 'to come', failed: 'ended here' };

function Link({ to }: { to: TimelineStep | undefined }) {
  const color = to && (to.state === 'upcoming' ? 'bg-outline' : 'bg-brand');
  return <View className={clsx('h-0.5 flex-1', color)} />;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View role="list" aria-label="Timeline" className="flex-row flex-wrap gap-y-3">
      {steps.map((step, index) => {
        const { label, time, state } = step;
        const isLatest = state === 'current' || state === 'failed';
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={[label, SPOKEN[state], time].filter(Boolean).join(', ')}
            className="grow items-center"
          >
            <View className="mb-1 h-7 flex-row items-center self-stretch">
              <Link to={index > 0 ? step : undefined} />
              <View className={clsx('rounded-full', state === 'current' && 'bg-brand-wash p-1')}>
                <View
                  className={clsx('h-5 w-5 items-center justify-center rounded-full', DOTS[state])}
                >
                  {state === 'failed' && <Icon icon={X} size={12} color="white" strokeWidth={3} />}
                  {(state === 'done' || state === 'current') && (
                    <Icon icon={Check} size={12} color="onBrand" strokeWidth={3} />
                  )}
                </View>
              </View>
              <Link to={steps[index + 1]} />
            </View>
            <Text
              variant="tiny"
              weight={isLatest ? 'bold' : 'medium'}
              color={state === 'upcoming' ? 'muted' : 'ink'}
              className="px-0.5"
            >
              {label}
            </Text>
            {time ? (
              <Text variant="tiny" weight="regular" color="muted" numeric>
                {time}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
