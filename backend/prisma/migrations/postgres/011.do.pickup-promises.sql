-- AlterTable
ALTER TABLE "Store" ADD COLUMN     "preorders" BOOLEAN NOT NULL DEFAULT true;

-- AlterTable
ALTER TABLE "Order" ADD COLUMN     "answerFrom" TIMESTAMP(3),
ADD COLUMN     "notifiedReadyAt" TIMESTAMP(3),
ADD COLUMN     "promisedAt" TIMESTAMP(3);

-- AlterTable
ALTER TABLE "OrderEvent" ADD COLUMN     "delayFrom" TIMESTAMP(3),
ADD COLUMN     "delayTo" TIMESTAMP(3);

-- An order that is not ready yet is not expected before its booked time.
UPDATE "Order" SET "readyAt" = "pickupAt"
WHERE "status" IN ('placed', 'accepted', 'preparing') AND "readyAt" < "pickupAt";
