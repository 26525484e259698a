-- AlterTable
ALTER TABLE "CheckoutGroup" ADD COLUMN "failure" TEXT;
ALTER TABLE "CheckoutGroup" ADD COLUMN "reversal" TEXT;
ALTER TABLE "CheckoutGroup" ADD COLUMN "untold" BOOLEAN NOT NULL DEFAULT false;

-- AlterTable
ALTER TABLE "Order" ADD COLUMN "refundFailedAt" DATETIME;

-- A failed payment whose void is still owed may have taken money.
UPDATE "CheckoutGroup" SET "reversal" = 'pending' WHERE "paymentState" = 'failed' AND "gatewayDueAt" IS NOT NULL;
