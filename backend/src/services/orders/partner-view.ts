import {
  HANDOVER,
  type Partner,
  type PartnerOrder,
  refundTotal,
  routes,
  routeUrl,
} from '@home-delivery/core';
import type { Prisma } from '../../generated/sqlite/client';
import { DAY, later } from '../../lib/time';
import { LINES, packedQty, toOrderLine } from './lines';
import {
  addressOf,
  arrivalOf,
  commonPartsOf,
  isPrivateNow,
  type LinePhoto,
  photoIdsOf,
  photosOf,
  STEPS,
} from './order-row';
import type { OrderContext } from './positions';
import { PROBLEMS, toStoreProblem } from './problems';
import { REFUNDS, toRefund } from './refunds';

/** How long after changing their date of birth a customer's orders say so. */
const BIRTH_DATE_DOUBT_MS = 30 * DAY;

export const PARTNER_ORDER_PARTS = {
  lines: LINES,
  refunds: REFUNDS,
  problems: PROBLEMS,
  events: STEPS,
  position: true,
  user: { select: { name: true, phone: true, birthDateChangedAt: true } },
} satisfies Prisma.OrderInclude;

/** An order with only what this partner's job needs, for only as long as it needs it. */
export function toPartnerOrder(
  { clock, positions }: OrderContext,
  partner: Partner,
  order: Prisma.OrderGetPayload<{ include: typeof PARTNER_ORDER_PARTS }>,
): PartnerOrder {
  const personal = isPrivateNow(order, clock()) ? null : order;
  const lines = order.lines.map(toOrderLine);
  const packed = lines.filter((line) => packedQty(line) > 0);
  const dueMinor = order.totalMinor - refundTotal(order.refunds, ['deducted']);
  const changedAt = personal?.user?.birthDateChangedAt;
  const isBirthDateNew = changedAt
    ? order.createdAt < later(changedAt, BIRTH_DATE_DOUBT_MS)
    : false;
  const common = {
    ...commonPartsOf(order),
    collectMinor: order.paymentMethodId === HANDOVER ? dueMinor : 0,
    checkId: packed.some((line) => line.ageRestricted || line.prescriptionRequired),
    birthDateChanged: isBirthDateNew && packed.some((line) => line.ageRestricted),
    customerName: personal?.user?.name ?? null,
  };

  if (partner === 'delivery') {
    const address = personal && addressOf(personal);
    const contact = address?.recipient ?? personal?.user;
    return {
      ...common,
      lines: packed.map((line) => ({ qty: packedQty(line) })),
      address,
      customerName: contact?.name ?? null,
      customerPhone: contact?.phone ?? null,
      tipMinor: order.tipMinor,
      agentPosition: positions.of(order),
    };
  }

  const photos = personal ? photosOf(personal) : [];
  const urlsOf = (some: LinePhoto[]) =>
    photoIdsOf(some).map((photoId) =>
      routeUrl('', routes.getOrderPrescription, { params: { id: order.id, photoId } }),
    );
  return {
    ...common,
    lines: lines.map((line) => ({
      ...line,
      note: personal ? line.note : '',
      prescriptionPhotoUrls: urlsOf(photos.filter((photo) => photo.productId === line.productId)),
    })),
    note: personal?.note ?? '',
    prescriptionPhotoUrls: urlsOf(photos),
    arrival: personal && arrivalOf(personal),
    problems: order.problems.map((row) => toStoreProblem(row, clock())),
    refunds: order.refunds.map((row) => toRefund(personal ? row : { ...row, reason: '' })),
    refundedMinor: refundTotal(order.refunds, ['refunded']),
  };
}
