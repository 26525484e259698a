-- CreateEnum
CREATE TYPE "FailedHandover" AS ENUM ('undecided', 'decided');

-- CreateEnum
CREATE TYPE "IfMissing" AS ENUM ('refund', 'replace', 'cancel');

-- CreateEnum
CREATE TYPE "RefundState" AS ENUM ('pending', 'refunded', 'failed', 'manual', 'deducted');

-- CreateEnum
CREATE TYPE "ProblemKind" AS ENUM ('missing', 'wrong', 'damaged', 'late', 'other');

-- AlterEnum
ALTER TYPE "EventKind" ADD VALUE 'problem';
ALTER TYPE "EventKind" ADD VALUE 'shortage';
ALTER TYPE "EventKind" ADD VALUE 'refund';

-- DropIndex
DROP INDEX "Order_refundDueAt_idx";

-- AlterTable
ALTER TABLE "Order" ADD COLUMN     "failedHandover" "FailedHandover";

-- AlterTable
ALTER TABLE "OrderLine" ADD COLUMN     "ifMissing" "IfMissing" NOT NULL DEFAULT 'refund',
ADD COLUMN     "replacement" TEXT,
ADD COLUMN     "suppliedQty" INTEGER;

-- AlterTable
ALTER TABLE "Review" ADD COLUMN     "removedAt" TIMESTAMP(3);

-- CreateTable
CREATE TABLE "Refund" (
    "id" TEXT NOT NULL,
    "orderId" TEXT NOT NULL,
    "position" INTEGER NOT NULL,
    "amountMinor" INTEGER NOT NULL,
    "reason" TEXT NOT NULL,
    "state" "RefundState" NOT NULL,
    "dueAt" TIMESTAMP(3),
    "createdAt" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "Refund_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ReviewReport" (
    "reviewId" TEXT NOT NULL,
    "userId" TEXT NOT NULL,
    "reason" TEXT NOT NULL,
    "createdAt" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "ReviewReport_pkey" PRIMARY KEY ("reviewId","userId")
);

-- CreateTable
CREATE TABLE "OrderProblem" (
    "id" TEXT NOT NULL,
    "orderId" TEXT NOT NULL,
    "kind" "ProblemKind" NOT NULL,
    "lineIds" TEXT NOT NULL,
    "text" TEXT NOT NULL,
    "createdAt" TIMESTAMP(3) NOT NULL,
    "settledAt" TIMESTAMP(3),

    CONSTRAINT "OrderProblem_pkey" PRIMARY KEY ("id")
);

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

-- CreateIndex
CREATE INDEX "Order_failedHandover_idx" ON "Order"("failedHandover");

-- AddForeignKey
ALTER TABLE "Refund" ADD CONSTRAINT "Refund_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ReviewReport" ADD CONSTRAINT "ReviewReport_reviewId_fkey" FOREIGN KEY ("reviewId") REFERENCES "Review"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ReviewReport" ADD CONSTRAINT "ReviewReport_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "OrderProblem" ADD CONSTRAINT "OrderProblem_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES "Order"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- A cancelled order's refund becomes a row, whose id is the reference that the gateway knows.
INSERT INTO "Refund" ("id", "orderId", "position", "amountMinor", "reason", "state", "dueAt", "createdAt")
SELECT 'refund-' || "id", "id", 1, "totalMinor", 'Order cancelled',
    CASE WHEN "refundDueAt" IS NOT NULL THEN 'pending'
        WHEN "refundFailedAt" IS NOT NULL THEN 'failed'
        ELSE 'refunded' END::"RefundState",
    "refundDueAt", COALESCE("closedAt", "createdAt")
FROM "Order"
WHERE "refundDueAt" IS NOT NULL OR "refundFailedAt" IS NOT NULL OR "refundedMinor" > 0;

ALTER TABLE "Order" DROP COLUMN "refundDueAt",
DROP COLUMN "refundFailedAt",
DROP COLUMN "refundedMinor";
