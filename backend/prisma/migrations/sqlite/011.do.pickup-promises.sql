-- AlterTable
ALTER TABLE "Order" ADD COLUMN "answerFrom" DATETIME;
ALTER TABLE "Order" ADD COLUMN "notifiedReadyAt" DATETIME;
ALTER TABLE "Order" ADD COLUMN "promisedAt" DATETIME;

-- AlterTable
ALTER TABLE "OrderEvent" ADD COLUMN "delayFrom" DATETIME;
ALTER TABLE "OrderEvent" ADD COLUMN "delayTo" DATETIME;

-- AlterTable
ALTER TABLE "Store" ADD COLUMN "preorders" BOOLEAN NOT NULL DEFAULT true;

-- An order that is not ready yet is not expected before its booked time.
UPDATE "Order" SET "readyAt" = "pickupAt"
WHERE "status" IN ('placed', 'accepted', 'preparing') AND "readyAt" < "pickupAt";
