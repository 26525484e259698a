import { distanceKm, MINUTE, type Order, travelMinutes } from '@home-delivery/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Button } from '@/components/ui/button';
import { addToCalendar } from '@/lib/calendar';
import { showToast } from '@/stores/toasts';
import { openStreetMapLink } from '../open-in-maps';
import type { PickupPlan } from '../use-pickup-plan';
import { useWhereText } from './use-where-text';

const EVENT_MS = 15 * MINUTE;
/** For a customer whose way there is not known. */
const USUAL_ALARM_MINUTES = 30;

export function AddToCalendar({ order, plan }: { order: Order; plan: PickupPlan }) {
  const { store } = order;
  const { from, mode, stateOf } = plan;
  const location = useWhereText(store);
  const { dueAt } = stateOf(order);

  // Calendars are often shared, so the code and the items stay out of it.
  const add = () =>
    void addToCalendar({
      id: order.id,
      title: `Pick up from ${store.name}`,
      location,
      notes: `Order ${order.number}. Your pickup code is in the app.\n${openStreetMapLink(store)}`,
      start: dueAt,
      end: dueAt + EVENT_MS,
      alarmMinutesBefore: from ? travelMinutes(distanceKm(from, store), mode) : USUAL_ALARM_MINUTES,
    }).catch(() => showToast("Your calendar couldn't be opened"));

  return <Button variant="outlined" icon={CalendarPlus} label="Add to calendar" onPress={add} />;
}
