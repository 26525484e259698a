-- AlterTable
ALTER TABLE "Review" ADD COLUMN "removedAt" DATETIME;

-- CreateTable
CREATE TABLE "Refund" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "orderId" TEXT NOT NULL,
    "position" INTEGER NOT NULL,
    "amountMinor" INTEGER NOT NULL,
    "reason" TEXT NOT NULL,
    "state" TEXT NOT NULL,
    "dueAt" DATETIME,
    "createdAt" DATETIME NOT NULL,
    CONSTRAINT "Refund_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "ReviewReport" (
    "reviewId" TEXT NOT NULL,
    "userId" TEXT NOT NULL,
    "reason" TEXT NOT NULL,
    "createdAt" DATETIME NOT NULL,

    PRIMARY KEY ("reviewId", "userId"),
    CONSTRAINT "ReviewReport_reviewId_fkey" FOREIGN KEY ("reviewId") REFERENCES "Review" ("id") ON DELETE CASCADE ON UPDATE CASCADE,
    CONSTRAINT "ReviewReport_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- CreateTable
CREATE TABLE "OrderProblem" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "orderId" TEXT NOT NULL,
    "kind" TEXT NOT NULL,
    "lineIds" TEXT NOT NULL,
    "text" TEXT NOT NULL,
    "createdAt" DATETIME NOT NULL,
    "settledAt" DATETIME,
    CONSTRAINT "OrderProblem_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);

-- A cancelled order's refund becomes a row, whose id is the reference that the gateway knows.
INSERT INTO "Refund" ("id", "orderId", "position", "amountMinor", "reason", "state", "dueAt", "createdAt")
SELECT 'refund-' || "id", "id", 1, "totalMinor", 'Order cancelled',
    CASE WHEN "refundDueAt" IS NOT NULL THEN 'pending'
        WHEN "refundFailedAt" IS NOT NULL THEN 'failed'
        ELSE 'refunded' END,
    "refundDueAt", COALESCE("closedAt", "createdAt")
FROM "Order"
WHERE "refundDueAt" IS NOT NULL OR "refundFailedAt" IS NOT NULL OR "refundedMinor" > 0;

-- AlterTable
DROP INDEX "Order_refundDueAt_idx";
ALTER TABLE "Order" DROP COLUMN "refundDueAt";
ALTER TABLE "Order" DROP COLUMN "refundFailedAt";
ALTER TABLE "Order" DROP COLUMN "refundedMinor";
ALTER TABLE "Order" ADD COLUMN "failedHandover" TEXT;
CREATE INDEX "Order_failedHandover_idx" ON "Order"("failedHandover");
ALTER TABLE "OrderLine" ADD COLUMN "ifMissing" TEXT NOT NULL DEFAULT 'refund';
ALTER TABLE "OrderLine" ADD COLUMN "suppliedQty" INTEGER;
ALTER TABLE "OrderLine" ADD COLUMN "replacement" TEXT;

-- CreateIndex
CREATE INDEX "Refund_state_dueAt_idx" ON "Refund"("state", "dueAt");

-- CreateIndex
CREATE UNIQUE INDEX "Refund_orderId_position_key" ON "Refund"("orderId", "position");

-- CreateIndex
CREATE INDEX "ReviewReport_userId_idx" ON "ReviewReport"("userId");

-- CreateIndex
CREATE INDEX "OrderProblem_orderId_idx" ON "OrderProblem"("orderId");

-- CreateIndex
CREATE INDEX "OrderProblem_settledAt_idx" ON "OrderProblem"("settledAt");
