-- CreateEnum
CREATE TYPE "KeyState" AS ENUM ('active', 'held', 'revoked');

-- AlterTable
ALTER TABLE "Store" ADD COLUMN     "taxRatePercent" DOUBLE PRECISION;

-- AlterTable
ALTER TABLE "OrderLine" ADD COLUMN     "taxRatePercent" DOUBLE PRECISION;

-- AlterTable
ALTER TABLE "OrderEvent" ADD COLUMN     "storeId" TEXT NOT NULL DEFAULT '';
UPDATE "OrderEvent" SET "storeId" = (SELECT "storeId" FROM "Order" WHERE "id" = "orderId");

-- CreateTable
CREATE TABLE "StoreKey" (
    "id" TEXT NOT NULL,
    "hash" TEXT NOT NULL,
    "state" "KeyState" NOT NULL DEFAULT 'active',
    "createdAt" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "StoreKey_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "KeyStore" (
    "keyId" TEXT NOT NULL,
    "storeId" TEXT NOT NULL,

    CONSTRAINT "KeyStore_pkey" PRIMARY KEY ("keyId","storeId")
);

-- CreateIndex
CREATE UNIQUE INDEX "StoreKey_hash_key" ON "StoreKey"("hash");

-- CreateIndex
CREATE INDEX "KeyStore_storeId_idx" ON "KeyStore"("storeId");

-- CreateIndex
CREATE INDEX "Order_storeId_createdAt_id_idx" ON "Order"("storeId", "createdAt", "id");

-- CreateIndex
CREATE INDEX "OrderEvent_storeId_number_idx" ON "OrderEvent"("storeId", "number");

-- AddForeignKey
ALTER TABLE "KeyStore" ADD CONSTRAINT "KeyStore_keyId_fkey" FOREIGN KEY ("keyId") REFERENCES "StoreKey"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "KeyStore" ADD CONSTRAINT "KeyStore_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES "Store"("id") ON DELETE CASCADE ON UPDATE CASCADE;
