-- CreateEnum
CREATE TYPE "PaymentFailure" AS ENUM ('declined', 'cancelled', 'timed_out', 'store_unavailable', 'out_of_stock');

-- CreateEnum
CREATE TYPE "Reversal" AS ENUM ('pending', 'done');

-- AlterTable
ALTER TABLE "CheckoutGroup" ADD COLUMN     "failure" "PaymentFailure",
ADD COLUMN     "reversal" "Reversal",
ADD COLUMN     "untold" BOOLEAN NOT NULL DEFAULT false;

-- AlterTable
ALTER TABLE "Order" ADD COLUMN     "refundFailedAt" TIMESTAMP(3);

-- A failed payment whose void is still owed may have taken money.
UPDATE "CheckoutGroup" SET "reversal" = 'pending' WHERE "paymentState" = 'failed' AND "gatewayDueAt" IS NOT NULL;
