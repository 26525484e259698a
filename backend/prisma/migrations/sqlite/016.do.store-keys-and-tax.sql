-- AlterTable
ALTER TABLE "Store" ADD COLUMN "taxRatePercent" REAL;

-- AlterTable
ALTER TABLE "OrderLine" ADD COLUMN "taxRatePercent" REAL;

-- CreateTable
CREATE TABLE "StoreKey" (
    "id" TEXT NOT NULL PRIMARY KEY,
    "hash" TEXT NOT NULL,
    "state" TEXT NOT NULL DEFAULT 'active',
    "createdAt" DATETIME NOT NULL
);

-- CreateTable
CREATE TABLE "KeyStore" (
    "keyId" TEXT NOT NULL,
    "storeId" TEXT NOT NULL,

    PRIMARY KEY ("keyId", "storeId"),
    CONSTRAINT "KeyStore_keyId_fkey" FOREIGN KEY ("keyId") REFERENCES "StoreKey" ("id") ON DELETE RESTRICT ON UPDATE CASCADE,
    CONSTRAINT "KeyStore_storeId_fkey" FOREIGN KEY ("storeId") REFERENCES "Store" ("id") ON DELETE CASCADE ON UPDATE CASCADE
);

-- AlterTable
ALTER TABLE "OrderEvent" ADD COLUMN "storeId" TEXT NOT NULL DEFAULT '';
UPDATE "OrderEvent" SET "storeId" = (SELECT "storeId" FROM "Order" WHERE "id" = "orderId");

-- CreateIndex
CREATE INDEX "OrderEvent_storeId_number_idx" ON "OrderEvent"("storeId", "number");

-- CreateIndex
CREATE UNIQUE INDEX "StoreKey_hash_key" ON "StoreKey"("hash");

-- CreateIndex
CREATE INDEX "KeyStore_storeId_idx" ON "KeyStore"("storeId");

-- CreateIndex
CREATE INDEX "Order_storeId_createdAt_id_idx" ON "Order"("storeId", "createdAt", "id");
