import sharp from 'sharp';
import { addShop, addShopper, advance, AGENT, at, basket, connectSocket, takeaway } from './orders';
import type { TestServer } from './server';

/** A customer who has used every feature that stores something, and has no order open. */
export async function addCustomerWithHistory(server: TestServer) {
  const profile = {
    name: 'Zenobia Quillfeather',
    phone: '+12025550199',
    dateOfBirth: '1984-11-23',
  };
  const customer = await addShopper(server, profile);
  const { api } = customer;
  const pharmacy = await addShop(server, {
    category: 'medicine',
    products: [{ name: 'Amoxicillin', prescriptionRequired: true }],
  });
  const grocer = await addShop(server);

  const blank = sharp({ create: { width: 40, height: 40, channels: 3, background: 'white' } });
  const photo = await api.uploadPrescription({
    file: { bytes: await blank.jpeg().toBuffer(), contentType: 'image/jpeg' },
  });
  const medicine = basket(pharmacy);
  medicine.lines[0].prescriptionIds = [photo.id];
  medicine.lines[0].note = 'Syrup, as Tobias cannot swallow tablets';
  medicine.note = 'Ask for Mrs Winterbottom';
  const [delivery, pickup] = (await customer.pay([medicine, takeaway(grocer)])).orders;

  await advance(server, delivery, 'picked_up_by_agent');
  await server.deliverySystem.reportPosition({
    ...at(delivery),
    body: { lat: 40.123456, lng: -73.654321 },
  });
  await server.sweep();
  await (await connectSocket(server, customer.token)).say(delivery, 'The gate code is 7731');
  await server.deliverySystem.sendAgentMessage({
    ...at(delivery),
    body: { text: `${AGENT.name} here, by the blue door` },
  });
  await api.announceArrival({
    ...at(pickup),
    body: { state: 'here', note: 'Red van, plate XKT-402' },
  });
  await advance(server, delivery);
  await advance(server, pickup);
  const review = await api.addReview({
    ...at(delivery),
    body: { stars: 4, text: 'Quick, even in the snow' },
  });
  await api.reportReview({ ...at(review), body: { reason: 'It names my street' } });
  await api.reportProblem({
    ...at(delivery),
    body: { kind: 'other', text: 'Left with Mr Abernathy' },
  });
  await api.recordSearch({ body: { query: 'eczema cream' } });

  const { line, notes, lat } = customer.address;
  const secrets = [
    ...Object.values(profile),
    line,
    notes,
    String(lat),
    'gate code is 7731',
    'blue door',
    'Tobias',
    'Winterbottom',
    'XKT-402',
    'in the snow',
    'names my street',
    'Abernathy',
    'eczema cream',
    photo.id,
  ];
  return { ...customer, pharmacy, grocer, delivery, pickup, photo, secrets };
}
