import type { Order } from '@home-delivery/core';
import { expect } from '../fixtures';
import type { World } from '../world';

/** The demo's returning customer on a busy day: an order in each state, and a cart to pay for. */
export async function stageTown(world: World) {
  const signIn = () => world.customer({ hint: 'returning', name: 'Maya Lindqvist' });
  // Her first sign-in builds the town, which on a busy machine outlasts a request's time limit.
  await expect(signIn).toPass({ timeout: 60_000 });
  const maya = await signIn();
  const { api } = maya;
  const home = (await api.listAddresses()).items.find(({ label }) => label === 'Home');

  /** A store of the town, with the first product that each search finds in it. */
  async function basket(name: string, ...searches: (string | undefined)[]) {
    const { items } = await api.listStores({ query: { lat: home.lat, lng: home.lng, q: name } });
    const store = items.find((found) => found.name === name);
    const find = async (q) =>
      (await api.listProducts({ params: { id: store.id }, query: { q } })).items[0];
    return { ...store, products: await Promise.all(searches.map(find)) };
  }
  const noodles = await basket('Noodle Lantern', 'ramen', 'gyoza');
  const pizza = await basket('Forno Piccolo', 'margherita');
  const groceries = await basket('Green Basket', 'milk', 'sourdough');
  const medicine = await basket('Willow Pharmacy', 'amoxicillin');
  const wine = await basket('Cork & Barley', 'lager');

  const takeaway = (store, until?: Order['status']) =>
    maya.order(store, { fulfilment: 'takeaway', until });
  const orders = {
    cancelled: await maya.order(groceries, { until: 'cancelled' }),
    collected: await takeaway(pizza, 'collected'),
    delivered: await maya.order(noodles, { until: 'delivered' }),
    placed: await maya.order(groceries),
    ready: await takeaway(wine, 'ready'),
    preparing: await takeaway(pizza, 'preparing'),
    onTheWay: await maya.order(noodles, { until: 'picked_up_by_agent' }),
  };

  const params = { id: orders.onTheWay.id };
  const text = 'I have your order. See you in a few minutes!';
  await world.deliverySystem.sendAgentMessage({ params, body: { text } });
  const halfway = { lat: (home.lat + noodles.lat) / 2, lng: (home.lng + noodles.lng) / 2 };
  const reportAgent = () => world.deliverySystem.reportPosition({ params, body: halfway });

  return { maya, home, orders, reportAgent, noodles, pizza, groceries, medicine, wine };
}
export type Town = Awaited<ReturnType<typeof stageTown>>;
